name: Android release

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 120
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      - name: Build the signed APK and app bundle
        working-directory: android
        env:
          DAYBINDER_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          DAYBINDER_KEYSTORE_BASE64: ${{ secrets.DAYBINDER_KEYSTORE_BASE64 }}
          DAYBINDER_KEYSTORE_PASSWORD: ${{ secrets.DAYBINDER_KEYSTORE_PASSWORD }}
          DAYBINDER_KEY_ALIAS: ${{ secrets.DAYBINDER_KEY_ALIAS }}
          DAYBINDER_KEY_PASSWORD: ${{ secrets.DAYBINDER_KEY_PASSWORD }}
        run: |
          base64 --decode <<<"${DAYBINDER_KEYSTORE_BASE64:?}" >"$DAYBINDER_KEYSTORE_PATH"
          ./gradlew assembleRelease bundleRelease --no-daemon

      - name: Collect the outputs
        run: |
          mkdir -p build/release
          cp android/app/build/outputs/apk/release/app-release.apk build/release/daybinder.apk
          cp android/app/build/outputs/bundle/release/app-release.aab build/release/daybinder.aab
          cd build/release
          sha256sum daybinder.apk daybinder.aab >SHA256SUMS

      # The Jest test cannot see the permissions that Maven dependencies add.
      - name: Check the merged permissions
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions build/release/daybinder.apk \
            >build/release/permissions.txt
          if grep -E 'INTERNET|NETWORK|WIFI|STORAGE|READ_MEDIA' build/release/permissions.txt; then
            exit 1
          fi

      - uses: actions/upload-artifact@v4
        with:
          name: daybinder-android
          path: build/release
