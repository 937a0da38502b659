import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { fields } from '#contract';
import {
  Button,
  Dialog,
  FormDialog,
  FormField,
  OfflineContext,
  PhotoSourceDialog,
  SelectField,
  ToastProvider,
  useToast,
} from '.';
import { images } from '../../../e2e/native/support/images';
import { phone } from '../../../e2e/native/support/phone';
import { press, see, topDialog, until } from '../../../e2e/native/support/user';

describe('a form dialog', () => {
  const schema = z.object({ phone: fields.phone });
  const onSave = jest.fn();
  const onDismiss = jest.fn();

  function PhoneDialog() {
    const { control, handleSubmit, formState } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { phone: '' },
    });
    return (
      <FormDialog
        visible
        needsConnection
        title="Contact"
        dirty={formState.isDirty}
        onSubmit={handleSubmit((values) => onSave(values))}
        onDismiss={onDismiss}
      >
        <FormField control={control} name="phone" label="Phone" />
      </FormDialog>
    );
  }

  async function enter(text: string) {
    await fireEvent.changeText(screen.getByLabelText('Phone'), text);
    await fireEvent(screen.getByLabelText('Phone'), 'submitEditing');
  }

  beforeEach(() => {
    onSave.mockClear();
    onDismiss.mockClear();
  });

  test('explains a refused value, and submits a good one on Enter', async () => {
    await render(<PhoneDialog />);
    await enter('08 dua');
    expect(
      await screen.findByText('A phone number has digits only, no letters.'),
    ).toBeOnTheScreen();
    await enter('0812-3456-7890');
    await waitFor(() => expect(onSave.mock.calls).toEqual([[{ phone: '+6281234567890' }]]));
  });

  test('submits nothing while offline', async () => {
    await render(
      <OfflineContext value>
        <PhoneDialog />
      </OfflineContext>,
    );
    await enter('0812-3456-7890');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(onSave).not.toHaveBeenCalled();
  });

  test('asks before it throws typed text away', async () => {
    await render(<PhoneDialog />);
    await fireEvent.changeText(screen.getByLabelText('Phone'), '0812');
    await press('Cancel');
    await press('Keep editing');
    expect(onDismiss).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0812');

    await press('Cancel');
    await press('Discard');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

test('dialogs that open together, inside or beside each other, end with the newest on top', async () => {
  const dialog = (title: string, children?: ReactElement) => (
    <Dialog visible title={title} onDismiss={jest.fn()}>
      {children}
    </Dialog>
  );
  const both = (beside: boolean) => (
    <>
      {dialog('Outer', dialog('Inner'))}
      {beside && dialog('Beside')}
    </>
  );
  const isOnTop = (title: string) =>
    until(() => expect(topDialog()).toHaveProp('aria-label', title));
  await render(both(false));
  await isOnTop('Inner');
  await screen.rerender(both(true));
  await isOnTop('Beside');
  await screen.rerender(both(false));
  await isOnTop('Inner');
});

test('a picker that never answers blocks no later dialog', async () => {
  phone.photos.picker = 'hangs';
  await render(<PhotoSourceDialog visible limit={1} onPicked={jest.fn()} onDismiss={jest.fn()} />);
  await press('Choose from library');
  await screen.rerender(<Dialog visible title="Next" onDismiss={jest.fn()} />);
  await see('Next');
});

test('a long select can be searched', async () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 20 }, (_, value) => ({ value, label: `City ${value}` }));
  await render(<SelectField label="City" options={options} value={null} onChange={onChange} />);
  await press('City: Choose');
  await fireEvent.changeText(screen.getByLabelText('Search'), ' CITY  17');
  await fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith(17);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('when the camera is denied, the library is offered', async () => {
  const onPicked = jest.fn();
  phone.photos.camera = 'denied';
  phone.photos.choose(await images.small());
  await render(<PhotoSourceDialog visible limit={1} onPicked={onPicked} onDismiss={jest.fn()} />);
  await press('Take a photo');
  expect(await screen.findByText(/camera is not available/)).toBeOnTheScreen();
  await press('Choose from library');
  await waitFor(() =>
    expect(onPicked).toHaveBeenCalledWith([expect.objectContaining({ type: 'image/jpeg' })]),
  );
});

test('a toast shows once, in the dialog that was in front, and stays out of a later one', async () => {
  function Copier() {
    const toast = useToast();
    return <Button label="Copy" onPress={() => toast('Copied')} />;
  }
  const app = (visible: boolean) => (
    <ToastProvider>
      <Dialog visible={visible} title="Account" onDismiss={jest.fn()}>
        <Copier />
      </Dialog>
    </ToastProvider>
  );
  await render(app(true));
  await press('Copy');
  expect(within(topDialog()!).getByText('Copied')).toBeOnTheScreen();
  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
  await screen.rerender(app(false));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await screen.rerender(app(true));
  await see('Account');
  expect(within(topDialog()!).queryByText('Copied')).toBeNull();
});
