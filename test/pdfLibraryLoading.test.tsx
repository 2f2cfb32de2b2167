import { screen } from '@testing-library/react-native';

import { createTestApp, renderApp } from './renderApp';

const mockOnEvaluation = jest.fn();
jest.mock('@cantoo/pdf-lib', () => mockOnEvaluation());

test('launches and opens Reports without evaluating the PDF library', async () => {
  await renderApp(await createTestApp({ isPro: true }), '/reports');
  await screen.findByText('Appeal evidence');

  expect(mockOnEvaluation).not.toHaveBeenCalled();
});
