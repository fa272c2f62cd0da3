import { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { VideoViewProps } from '../../types/services/views';

// Android's full-screen player is a separate window, which FLAG_SECURE does not cover.
const ANDROID_CONTROLS = { hideFullscreen: true, hideNext: true, hidePrevious: true };

export function VideoView({ url, onError }: VideoViewProps): ReactElement {
  return (
    <Video
      source={{ uri: url }}
      style={styles.video}
      resizeMode="contain"
      controls
      controlsStyles={ANDROID_CONTROLS}
      paused
      // AirPlay would show the video on a television in the same home.
      allowsExternalPlayback={false}
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
