import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/amount';

describe('an amount', () => {
  it.each(['$3,000 MXN', 'MXN'])('gives "%s" no line height, which iOS cannot shrink', (text) => {
    render(<Amount amountMxn={300_000} />);
    expect(StyleSheet.flatten(screen.getByText(text).props.style).lineHeight).toBeUndefined();
  });
});
