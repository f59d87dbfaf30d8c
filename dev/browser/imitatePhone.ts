const MAX_WIDTH = 430;

// The transform makes `body` the frame of dialogs and sheets, which have a fixed position.
const PHONE_STYLES = `
  html { background: #39423e; }
  body { max-width: ${MAX_WIDTH}px; margin: 0 auto; transform: translateZ(0); }
  textarea { field-sizing: content; }
  :has(> input[role='switch']) > :nth-child(2) { background-color: white !important; }
  * { scrollbar-width: none; }
`;

/** Shows the app in a column as wide as a large phone, with growing text fields and white switch thumbs. */
export function imitatePhone(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
  // react-native-web reports this value as the window's width.
  Object.defineProperty(visualViewport, 'width', { get: () => Math.min(innerWidth, MAX_WIDTH) });
  visualViewport?.dispatchEvent(new Event('resize'));
}
