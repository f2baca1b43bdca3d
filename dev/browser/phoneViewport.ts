import { Dimensions, type ScaledSize } from 'react-native';

const MAX_PHONE_WIDTH = 430;

/** The transform makes the body the containing block of sheets, which have a fixed position. */
const FRAME_CSS = `
  html { background: #38383d; }
  body { max-width: ${MAX_PHONE_WIDTH}px; margin: 0 auto; transform: translateZ(0); overflow: clip; }
`;

/** Confines the app to a phone's width on a desktop, and reports `fontScale` as the text size. */
export function emulatePhoneViewport(fontScale: number): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: FRAME_CSS }));

  const getBrowserSize = Dimensions.get.bind(Dimensions);
  const addBrowserListener = Dimensions.addEventListener.bind(Dimensions);
  const getPhoneSize = (): ScaledSize => {
    const size = getBrowserSize('window');
    return { ...size, width: Math.min(size.width, MAX_PHONE_WIDTH), fontScale };
  };
  Dimensions.get = getPhoneSize;
  Dimensions.addEventListener = (type, listener) =>
    addBrowserListener(type, () => listener({ window: getPhoneSize(), screen: getPhoneSize() }));
}
