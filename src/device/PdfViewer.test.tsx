import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfViewer } from './PdfViewer';

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfViewer uri="file:///cache/report.pdf" accessibilityLabel="Report" {...handlers} />);
  const nativeView = screen.root.find((node) => node.props.params !== undefined);
  return { ...handlers, nativeView };
}

test('passes the file to the native view', () => {
  expect(renderViewer().nativeView.props.params.source).toBe('file:///cache/report.pdf');
});

test('converts the native page index to a page number', () => {
  const { nativeView, onPageChange } = renderViewer();

  fireEvent(nativeView, 'pageChange', { nativeEvent: { position: 0, total: 4 } });

  expect(onPageChange).toHaveBeenCalledWith(1, 4);
});

test('reports a file that cannot be rendered', () => {
  const { nativeView, onError } = renderViewer();

  fireEvent(nativeView, 'error', { nativeEvent: {} });

  expect(onError).toHaveBeenCalled();
});
