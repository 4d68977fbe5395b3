import { App } from '../../src/App';
import { PickerContext } from '../../src/components/ui/PlatformPicker';
import { findApiUrl } from '../apiUrl';
import { BrowserPicker } from './BrowserPicker';
import { suppressDragClicks } from './dragClicks';
import { NotificationBanner } from './NotificationBanner';
import { createBrowserServices } from './services';

const PICKER = { Picker: BrowserPicker };

// In a wide window the body is the phone. Its transform also keeps the sheets inside it.
const PHONE_FRAME_CSS = `
  @media (min-width: 600px) {
    html { display: flex; background: #29303d; }
    body {
      width: 390px; height: min(844px, 100%); margin: auto;
      border-radius: 24px; transform: scale(1); clip-path: inset(0 round 24px);
    }
  }
`;

const services = createBrowserServices(findApiUrl(window.location.href));
suppressDragClicks();

export function BrowserPreview() {
  return (
    <PickerContext value={PICKER}>
      <style>{PHONE_FRAME_CSS}</style>
      <App services={services} />
      <NotificationBanner notifier={services.notifier} />
    </PickerContext>
  );
}
