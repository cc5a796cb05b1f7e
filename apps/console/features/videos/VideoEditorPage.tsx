'use client';

import { PLAYBACK_KINDS } from '@salpim/contract/library';
import { CONTENT_LENGTHS } from '@salpim/contract/library-inputs';
import { videoStaffEndpoints } from '@salpim/contract/library-staff';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, SelectField, TextAreaField, TextField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import { createOptions } from '../../lib/options';
import type { LanguageProps } from '../content/editor-definition';
import { EditorPage } from '../content/EditorPage';
import { LinesField } from '../content/LinesField';
import { SpecialtyField } from '../content/SpecialtyField';
import { toVideoValues, videoFormSchema, type VideoValues } from './video-values';
import { VideoPreview } from './VideoPreview';

function TextFields({ language }: LanguageProps) {
  const { t } = useTranslation('content');
  const { control } = useFormContext<VideoValues>();
  return (
    <>
      <TextField
        control={control}
        name={`translations.${language}.title`}
        label={t('title')}
        maxCharacters={CONTENT_LENGTHS.title.max}
      />
      <TextAreaField
        control={control}
        name={`translations.${language}.description`}
        label={t('video.description')}
        maxCharacters={CONTENT_LENGTHS.description.max}
      />
    </>
  );
}

function DetailFields() {
  const { t } = useTranslation('content');
  const { control } = useFormContext<VideoValues>();
  return (
    <>
      <TextField
        control={control}
        name="streamUrl"
        inputMode="url"
        label={t('video.address')}
        hint={t('video.addressHint')}
      />
      <div className="grid gap-4 md:grid-cols-2">
        <SelectField
          control={control}
          name="playback"
          label={t('video.playback')}
          options={createOptions(PLAYBACK_KINDS, (kind) => t(`video.playbackKinds.${kind}`))}
        />
        <NumberField
          control={control}
          name="durationSec"
          inputMode="numeric"
          label={t('video.lengthInSeconds')}
        />
      </div>
      <SpecialtyField />
      <LinesField name="tags" label={t('video.tags')} />
    </>
  );
}

export function VideoEditorPage() {
  return (
    <EditorPage
      kind="videos"
      schema={videoFormSchema}
      toFormValues={toVideoValues}
      fetchItem={(id) => callApi(videoStaffEndpoints.get, { params: { id } })}
      createItem={(body) => callApi(videoStaffEndpoints.create, { body })}
      updateItem={(id, body) => callApi(videoStaffEndpoints.update, { params: { id }, body })}
      TextFields={TextFields}
      DetailFields={DetailFields}
      Preview={VideoPreview}
    />
  );
}
