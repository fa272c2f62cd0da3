name: iOS simulator build

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 120
    env:
      APP_PATH: build/ios/Build/Products/Release-iphonesimulator/Daybinder.app
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios

      # The default ad hoc signature needs no account. Without it, keychain calls fail.
      - name: Build
        run: |
          xcodebuild build -workspace ios/Daybinder.xcworkspace -scheme Daybinder \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath build/ios ARCHS=arm64

      - name: Check that every registered font is in the app
        shell: bash
        run: |
          plutil -extract UIAppFonts json -o - "$APP_PATH/Info.plist" | jq -r '.[]' |
            while read -r font_path; do
              ls "$APP_PATH/$font_path"
            done

      - run: ditto -c -k --keepParent "$APP_PATH" build/daybinder-simulator.zip
      - uses: actions/upload-artifact@v4
        with:
          name: daybinder-ios-simulator
          path: build/daybinder-simulator.zip
