import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '../../src/locales/i18n.js';
import DatePicker from '../../src/platform/DatePicker.js';
import { documentPicker } from '../../src/platform/documentPicker.js';
import { imagePicker } from '../../src/platform/imagePicker.js';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PORTRAIT = { uri: 'file:///photo.heic', width: 3000, height: 4000 };

function mockManipulation(
  saveAsync = async () => ({ uri: 'file:///small.jpg', width: 1200, height: 1600 }),
) {
  const rendering = { saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => rendering,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, rendering };
}

describe('imagePicker', () => {
  it('returns a camera photo when permission is granted', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PORTRAIT] });
    expect(await imagePicker.pickImage('camera')).toEqual({ status: 'picked', image: PORTRAIT });
  });

  it('reports a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  });

  it('reports a cancelled library picker', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
  });

  it('resizes the longer edge to 1,600 px and returns a JPEG form part', async () => {
    const { context } = mockManipulation();
    const { formPart } = await imagePicker.prepareUpload(PORTRAIT);
    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
    expect(formPart).toEqual({ uri: 'file:///small.jpg', name: 'photo.jpg', type: 'image/jpeg' });
  });

  it('does not enlarge a small crop', async () => {
    const { context } = mockManipulation();
    await imagePicker.prepareUpload(PORTRAIT, { originX: 0, originY: 0, width: 900, height: 400 });
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('releases the bitmap when saving fails', async () => {
    const { rendering } = mockManipulation(() => Promise.reject(new Error('No space left')));
    await expect(imagePicker.prepareUpload(PORTRAIT)).rejects.toThrow('No space left');
    expect(rendering.release).toHaveBeenCalled();
  });
});

describe('documentPicker', () => {
  it('gives a file without a known type a generic one', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a', name: 'times.tsv', size: 9 }],
    });
    const { formPart } = await documentPicker.pickDocument(['*/*']);
    expect(formPart).toEqual({
      uri: 'file:///a',
      name: 'times.tsv',
      type: 'application/octet-stream',
    });
  });

  it('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickDocument(['*/*'])).toBeNull();
  });
});

describe('DatePicker', () => {
  function renderDatePicker(props) {
    const onSelect = jest.fn();
    render(
      <I18nextProvider i18n={i18n}>
        <DatePicker onSelect={onSelect} {...props} />
      </I18nextProvider>,
    );
    return { onSelect, picker: screen.UNSAFE_getByType('DateTimePicker') };
  }

  /** Android's dialog reports its date on OK. On iOS the app's own button does. */
  function confirmDate(picker) {
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
    else fireEvent(picker, 'valueChange', {}, picker.props.value);
  }

  it('reports the local calendar date that was picked', () => {
    const { onSelect, picker } = renderDatePicker({ date: '2027-01-13' });
    fireEvent(picker, 'valueChange', {}, new Date(2027, 5, 30, 0, 0));
    if (Platform.OS === 'ios') confirmDate(picker);
    expect(onSelect.mock.calls).toEqual([['2027-06-30']]);
  });

  it('can confirm the date that it opens on, which is no earlier than minimumDate', () => {
    const { onSelect, picker } = renderDatePicker({ date: null, minimumDate: '2099-01-13' });
    confirmDate(picker);
    expect(onSelect.mock.calls).toEqual([['2099-01-13']]);
  });
});
