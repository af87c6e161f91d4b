import { parseOptions } from './previewOptions';
import { PreviewPhone } from './PreviewPhone';

declare global {
  interface Window {
    /** Set in the phone's frame. The panel launches it once the frame has loaded. */
    phone: PreviewPhone;
  }
}

window.phone = new PreviewPhone(parseOptions(location.search));
