import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel';

// The phone runs in a frame, so that React Native measures a phone-sized window.
const frame = document.querySelector('iframe')!;
frame.src = `phone.html${location.search}`;
frame.addEventListener('load', () => frame.focus());

window.addEventListener('message', ({ data, source }) => {
  if (source === frame.contentWindow && data === 'phoneReady') {
    createRoot(document.getElementById('panel')!).render(
      <ControlPanel phoneWindow={frame.contentWindow!} />,
    );
  }
});
