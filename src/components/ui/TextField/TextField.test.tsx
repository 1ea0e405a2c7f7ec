import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { FormTextField } from './FormTextField';
import { TextField } from './TextField';

function TitleForm({ errors = undefined }) {
  const { control } = useForm({ defaultValues: { title: '' }, errors });
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      hint="Keep it short."
      characterLimit={10}
    />
  );
}

it('keeps and counts text past characterLimit', () => {
  render(<TitleForm />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Wash the car');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wash the car');
  expect(screen.getByText('12 / 10')).toBeOnTheScreen();
});

it('shows no counter far below characterLimit', () => {
  render(<TitleForm />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Wash');

  expect(screen.queryByText('4 / 10')).toBeNull();
});

it('replaces the hint with the form error', () => {
  render(<TitleForm errors={{ title: { message: 'Enter a title.' } }} />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  expect(screen.queryByText('Keep it short.')).toBeNull();
});

it('reverts an edit that the parent does not accept', () => {
  render(<TextField label="Stars" value="10" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Stars'), '100');

  expect(screen.getByLabelText('Stars')).toHaveDisplayValue('10');
});

it('masks a password until Show password is pressed', () => {
  render(<TextField label="Password" isPassword value="secret" onChangeText={jest.fn()} />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
