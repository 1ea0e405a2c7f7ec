import Toast, { type ToastPosition } from 'react-native-toast-message';
import type { Tone } from '../theme';

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
  /** A waiting toast is dropped when this returns true. */
  isObsolete?: () => boolean;
}

export const TOAST_TYPE = 'app';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

/** The first one is on screen. */
let queue: ToastContent[] = [];
let hideTimer: ReturnType<typeof setTimeout> | undefined;
let shownAt = 0;
let currentPosition: ToastPosition = 'bottom';

/** A confirmation only repeats what the user has just done. */
function isConfirmation({ tone, onPress }: ToastContent): boolean {
  return tone !== 'danger' && tone !== 'warning' && !onPress;
}

function isRepetition(content: ToastContent): boolean {
  return (
    !content.onPress &&
    queue.some(({ title, message }) => title === content.title && message === content.message)
  );
}

function advanceQueue(): void {
  queue = queue.slice(1).filter(({ isObsolete }) => !isObsolete?.());
  Toast.hide();
  showFirstToast();
}

function scheduleHide(visibilityMs: number): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(advanceQueue, shownAt + visibilityMs - Date.now());
}

function renderToast(content: ToastContent): void {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    position: currentPosition,
    autoHide: false,
    onHide() {
      // It is still first when the user has dismissed it.
      if (queue[0] === content) {
        advanceQueue();
      }
    },
  });
}

function showFirstToast(): void {
  const [content] = queue;
  clearTimeout(hideTimer);
  if (!content) {
    return;
  }
  shownAt = Date.now();
  renderToast(content);
  const isShort = isConfirmation(content) || queue.length > 1;
  scheduleHide(isShort ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS);
}

/**
 * Shows `content` after the earlier toasts, each of which stays for at least `SHORT_VISIBILITY_MS`.
 * Only a confirmation is replaced at once, by the result of the user's next action.
 */
export function showToast(content: ToastContent): void {
  const [visibleContent] = queue;
  if (!visibleContent || (isConfirmation(visibleContent) && !content.onPress)) {
    queue[0] = content;
    showFirstToast();
  } else if (!isRepetition(content)) {
    queue.push(content);
    scheduleHide(SHORT_VISIBILITY_MS);
  }
}

/** Removes the toast with `title`, whether it is visible or waiting. */
export function removeToast(title: string): void {
  if (queue[0]?.title === title) {
    advanceQueue();
  } else {
    queue = queue.filter(content => content.title !== title);
  }
}

/** Also moves the visible toast, whose position the library reads only in `Toast.show`. */
export function setToastPosition(position: ToastPosition): void {
  currentPosition = position;
  const [visibleContent] = queue;
  if (visibleContent) {
    renderToast(visibleContent);
  }
}

/** Hides the visible toast and drops the waiting ones. */
export function clearToasts(): void {
  queue = [];
  clearTimeout(hideTimer);
  Toast.hide();
}
