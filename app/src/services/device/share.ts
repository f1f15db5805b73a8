import {Clipboard} from 'react-native';
import Share from 'react-native-share';
import type {ShareResult} from './types';

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}

export async function shareText(text: string): Promise<ShareResult> {
  const {success} = await Share.open({message: text, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}
