import { aliasSchema } from '@phasecrest/domain';
import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { FormField } from './FormField';
import { useZodForm } from './useZodForm';
import validation from '../../../i18n/locales/en/validation.json';
import { Button } from '../button/Button';

function AliasForm({ fieldSchema = aliasSchema, onSubmit = jest.fn() }) {
  const schema = z.object({ alias: fieldSchema });
  const form = useZodForm({ schema, initialValues: { alias: '' }, onSubmit });
  return (
    <>
      <FormField form={form} name="alias" label="Alias" />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

const typeAlias = (text, options?) => userEvent.type(screen.getByLabelText('Alias'), text, options);
const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

describe('FormField with useZodForm', () => {
  it('shows no error while the user is still typing', async () => {
    render(<AliasForm />);
    await typeAlias('a', { skipBlur: true });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the translated error after the user leaves the field', async () => {
    render(<AliasForm />);
    await typeAlias('a');
    expect(await screen.findByRole('alert')).toHaveTextContent(validation.alias_too_short);
  });

  it('shows the first of several errors', async () => {
    render(<AliasForm />);
    await typeAlias('@');
    expect(await screen.findByRole('alert')).toHaveTextContent(validation.alias_is_email);
  });

  it('shows a general message for a code without a translation', async () => {
    render(<AliasForm fieldSchema={z.string().min(2, 'untranslated_code')} />);
    await typeAlias('a');
    expect(await screen.findByRole('alert')).toHaveTextContent('Check this value');
  });

  it('does not submit invalid values', async () => {
    const onSubmit = jest.fn();
    render(<AliasForm onSubmit={onSubmit} />);
    await pressSave();
    await screen.findByRole('alert');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("submits the schema's output", async () => {
    const onSubmit = jest.fn();
    render(<AliasForm onSubmit={onSubmit} />);
    await typeAlias(' Mara ');
    await pressSave();
    expect(onSubmit).toHaveBeenCalledWith({ alias: 'Mara' }, expect.anything());
  });
});
