import type {ShareResult} from './types';

export const copyText = (text: string): Promise<void> =>
  navigator.clipboard.writeText(text);

export async function shareText(text: string): Promise<ShareResult> {
  if (!navigator.canShare?.({text})) {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({text});
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
}
