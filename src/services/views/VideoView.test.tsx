import { render, screen } from '@testing-library/react-native';
import { VideoView } from './VideoView';

jest.mock('react-native-video', () => 'Video');

beforeEach(() => render(<VideoView url="file:///data/1.mp4" onError={jest.fn()} />));

test('starts paused', () => {
  expect(screen.root).toHaveProp('paused', true);
});

test('never plays on another device', () => {
  expect(screen.root).toHaveProp('allowsExternalPlayback', false);
});
