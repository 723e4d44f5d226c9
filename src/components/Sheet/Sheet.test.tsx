import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { pressButton } from '../../../test/screens/controls';
import { renderComponent } from '../../../test/screens/renderComponent';
import { pressHardwareBack } from '../../../test/screens/systemEvents';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';

function SheetOpener({ title, children = null }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

function LabelField() {
  const [text, setText] = useState('');
  return <TextField label="Label" value={text} onChangeText={setText} />;
}

async function openItemSheet() {
  renderComponent(
    <SheetOpener title="Item">
      <LabelField />
      <SheetOpener title="Currency" />
    </SheetOpener>,
  );
  await pressButton('Open Item');
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from screen readers', async () => {
  await openItemSheet();

  expect(screen.queryByRole('button', { name: 'Open Item' })).toBeNull();
});

test('unmounts its content when closed', async () => {
  await openItemSheet();

  await pressButton('Close');

  expect(screen.queryByLabelText('Label', { includeHiddenElements: true })).toBeNull();
});

test('resets the state of its content when reopened', async () => {
  await openItemSheet();
  fireEvent.changeText(screen.getByLabelText('Label'), 'Train');
  await pressButton('Close');

  await pressButton('Open Item');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
});

test('keeps typed text while another sheet covers it', async () => {
  await openItemSheet();
  fireEvent.changeText(screen.getByLabelText('Label'), 'Train');

  await pressButton('Open Currency');
  await pressButton('Close');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Train');
});

test('closes only the top sheet on Android back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openItemSheet();
  await pressButton('Open Currency');

  await pressHardwareBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Item');
});

test('scrolls to the focused input when the keyboard shrinks it', async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({ isVisible: true, height: 300 }));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_parent, onSuccess) => onSuccess(0, 400, 320, 44) });
  await openItemSheet();

  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 176, animated: false });
});

test('closes when its owner unmounts', async () => {
  await openItemSheet();

  screen.rerender(<></>);

  expect(screen.queryByRole('heading')).toBeNull();
});
