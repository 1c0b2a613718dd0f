import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import { Commands } from 'react-native-pdf/fabric/RNPDFPdfNativeComponent';
import { NativePdfView } from '../../services/library/NativePdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() } }));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
  Commands: { setNativePage: jest.fn() },
}));

beforeAll(() => {
  // React Native's Jest preset resolves every source to undefined, and does not set the Fabric marker.
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source);
  global.nativeFabricUIManager = {};
});

const getNativeProps = () => screen.UNSAFE_getByType('RNPDFPdfView').props;

async function renderPdfView() {
  const props = {
    ref: createRef(),
    path: 'downloads/a.pdf',
    initialPageNumber: 4,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onLinkPress: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfView {...props} />, { createNodeMock: () => ({}) });
  await act(async () => undefined);
  return props;
}

test('opens the stored file at the initial page without trusting all certificates', async () => {
  await renderPdfView();

  expect(getNativeProps()).toMatchObject({
    path: '/mock/document/downloads/a.pdf',
    page: 4,
    trustAllCerts: false,
  });
});

test('keeps the native page prop constant while the user scrolls', async () => {
  const props = await renderPdfView();

  screen.rerender(<NativePdfView {...props} initialPageNumber={5} />);

  expect(getNativeProps().page).toBe(4);
});

test('jumps with the native command', async () => {
  const { ref } = await renderPdfView();

  ref.current.goToPage(9);

  expect(Commands.setNativePage).toHaveBeenCalledWith(expect.anything(), 9);
});

test.each([
  ['loadComplete|18|595|842', 'onLoad', 18],
  ['pageChanged|7|18', 'onPageChange', 7],
  ['linkPressed|https://federasyon.example/', 'onLinkPress', 'https://federasyon.example/'],
  ['error|Load pdf failed', 'onError', new Error('Load pdf failed')],
])('passes the native event %s to %s', async (message, callbackName, expectedArgument) => {
  const props = await renderPdfView();

  getNativeProps().onChange({ nativeEvent: { message } });

  expect(props[callbackName]).toHaveBeenCalledWith(expectedArgument);
});
