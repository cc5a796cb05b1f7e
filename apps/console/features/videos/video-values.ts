import type { VideoInput } from '@salpim/contract/library-inputs';
import { videoStaffEndpoints, type StaffVideo } from '@salpim/contract/library-staff';
import { z } from 'zod';
import {
  removeBlankValues,
  toEditorValues,
  type EditorValues,
  type TextOf,
} from '../content/form-values';

export interface VideoValues
  extends Omit<VideoInput, 'translations' | 'durationSec'>, EditorValues<TextOf<VideoInput>> {
  durationSec: number | null;
}

export const videoFormSchema = z.preprocess(
  (values: VideoValues) => ({
    ...removeBlankValues(values),
    durationSec: values.durationSec ?? undefined,
  }),
  videoStaffEndpoints.update.body,
);

export function toVideoValues(video: StaffVideo | undefined): VideoValues {
  return {
    ...toEditorValues(video, { title: '', description: '' }),
    specialty: video?.specialty ?? null,
    streamUrl: video?.streamUrl ?? '',
    playback: video?.playback ?? 'stream',
    durationSec: video?.durationSec ?? null,
    tags: video?.tags ?? [],
  };
}
