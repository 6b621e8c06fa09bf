import type { ComponentType } from 'react';

/** Fills its parent. It sends no session token or cookie of the app. */
export interface WebPageProps {
  url: string;
  accessibilityLabel: string;
  onLoad: () => void;
  /** `statusCode` is set when the server answered with an HTTP error. */
  onError: (statusCode?: number) => void;
  /** When set, the view stays on `url`, and this receives each link to another web address. */
  onLinkPress?: (url: string) => void;
}

export interface VideoPlayerProps {
  /** A YouTube video id of 11 characters. */
  videoId: string;
  height: number;
  accessibilityLabel: string;
  onLoad: () => void;
  onError: () => void;
}

/** Fills its parent with zoomable, swipeable images. */
export interface ImageGalleryProps {
  images: { url: string; name: string }[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeToClose: () => void;
}

/** The platform's picker as a dialog, in a parent that fills the screen. It is open while mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  value: Date;
  /** The earliest date that can be picked. */
  minValue?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  languageCode: string;
  colors: { surface: string; text: string; primary: string; backdrop: string };
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Views that are drawn by native-only libraries. */
export interface NativeViews {
  WebPage: ComponentType<WebPageProps>;
  /** Whether `WebPage` shows a PDF from the file's own URL. */
  hasPdfRenderer: boolean;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  ImageGallery: ComponentType<ImageGalleryProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
