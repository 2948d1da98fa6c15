export interface QrViewProps {
  /** Called with the text of a QR code, again and again while it is in view. */
  readonly onRead: (text: string) => void;
  /** There is no camera, or it could not start. */
  readonly onUnavailable: () => void;
}
