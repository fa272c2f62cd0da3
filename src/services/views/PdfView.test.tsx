import { render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderView() {
  const callbacks = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView url="file:///data/1.pdf" {...callbacks} />);
  return callbacks;
}

test('reports the page count of a loaded document', () => {
  const { onLoad } = renderView();

  screen.root.props.onLoadComplete(12, '/data/1.pdf');

  expect(onLoad).toHaveBeenCalledWith(12);
});

test.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed. path=/data/1.pdf', 'unreadable'],
])('reports "%s" as %s', (message, reason) => {
  const { onError } = renderView();

  screen.root.props.onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(reason);
});
