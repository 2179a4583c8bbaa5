import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';
import { colors } from '../../../styles/tokens';

describe('TextField', () => {
  it('masks a password until the user reveals it', () => {
    render(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('replaces the hint with the error', () => {
    render(<TextField label="Amount" hint="At least $50" error="Exceeds eligible amount" />);
    expect(screen.getByRole('alert')).toHaveTextContent('Exceeds eligible amount');
    expect(screen.queryByText('At least $50')).toBeNull();
  });

  it('marks the counter when the text is too long', () => {
    render(<TextField label="Subject" value="abcd" maxCharacterCount={3} />);
    expect(screen.getByText('4 / 3')).toHaveStyle({ color: colors.loss });
  });
});
