import type { RecordLink } from '@tonnebook/shared/records/base';
import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it returns to the Dashboard. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openRecord({ collection, id }: RecordLink): void {
  router.push(`/${collection}/${id}`);
}
