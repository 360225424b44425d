import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { hrefs } from '../../navigation/hrefs';
import { fillField, pressControl, renderApp } from '../../test/renderApp';
import { spacing } from '../../theme/tokens';

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

async function openNameSheet() {
  await renderApp({ url: hrefs.settings });
  await pressControl(/Ruth Okafor/);
  return screen.findByLabelText('Your name');
}

async function openDiscardDialog() {
  await fillField('Your name', 'Ruth O');
  await pressControl('Close');
  await screen.findByRole('button', { name: 'Discard' });
}

test('discarding closes both the dialog and the sheet', async () => {
  await openNameSheet();
  await openDiscardDialog();

  await pressControl('Discard');

  expect(screen.queryByText('Discard')).toBeNull();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('a field’s error is announced with its label', async () => {
  const announceText = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  await openNameSheet();
  await fillField('Your name', '');

  await pressControl('Save');

  await waitFor(() =>
    expect(announceText.mock.lastCall[0]).toBe('Your name, Please fill this in.'),
  );
});

if (Platform.OS === 'ios') {
  const listHostViews = type => screen.container.queryAll(view => view.type === type);

  test('a dialog above a sheet presents no view controller', async () => {
    await openNameSheet();

    await openDiscardDialog();

    expect(listHostViews('Modal')).toHaveLength(0);
  });

  test('only the topmost overlay is modal for VoiceOver', async () => {
    await openNameSheet();

    await openDiscardDialog();

    const [sheet, dialog] = listHostViews('RNSFullWindowOverlay');
    expect(sheet.props.accessibilityContainerViewIsModal).toBe(false);
    expect(dialog.props.accessibilityContainerViewIsModal).toBe(true);
  });

  test('a dialog dismisses the keyboard of the sheet below it', async () => {
    await openNameSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openDiscardDialog();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('a sheet that shrinks scrolls to the bottom of its focused input', async () => {
    const input = await openNameSheet();
    const [inputTop, inputHeight, viewportHeight] = [400, 100, 300];
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_, onSuccess) => onSuccess(0, inputTop, 0, inputHeight),
    });

    await fireEvent(input, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

    const expectedY = inputTop + inputHeight + spacing.xxl - viewportHeight;
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedY });
  });
}

if (Platform.OS === 'android') {
  test('the first field is focused only after the modal is shown', async () => {
    const input = await openNameSheet();
    expect(input).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();

    await fireEvent(input, 'show');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });
}
