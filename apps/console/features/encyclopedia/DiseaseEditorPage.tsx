'use client';

import { CONTENT_LENGTHS } from '@salpim/contract/library-inputs';
import { diseaseStaffEndpoints } from '@salpim/contract/library-staff';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextAreaField, TextField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import type { LanguageProps } from '../content/editor-definition';
import { EditorPage } from '../content/EditorPage';
import { LinesField } from '../content/LinesField';
import { SpecialtyField } from '../content/SpecialtyField';
import {
  CARE_LEVELS,
  diseaseFormSchema,
  toDiseaseValues,
  type DiseaseValues,
} from './disease-values';
import { DiseasePreview } from './DiseasePreview';
import { RelatedItemsField } from './RelatedItemsField';

function TextFields({ language }: LanguageProps) {
  const { t } = useTranslation('content');
  const { control } = useFormContext<DiseaseValues>();
  const path = `translations.${language}` as const;
  const sectionProps = {
    control,
    hint: t('editor.markdownHint'),
    maxCharacters: CONTENT_LENGTHS.section.max,
    rows: 8,
  };
  return (
    <>
      <TextField
        control={control}
        name={`${path}.name`}
        label={t('disease.name')}
        maxCharacters={CONTENT_LENGTHS.title.max}
      />
      <div className="grid gap-4 md:grid-cols-2">
        <LinesField
          name={`${path}.aliases`}
          label={t('disease.aliases')}
          hint={t('disease.aliasesHint')}
        />
        <LinesField
          name={`${path}.symptoms`}
          label={t('disease.symptoms')}
          hint={t('disease.symptomsHint')}
        />
      </div>
      <TextAreaField name={`${path}.overview`} label={t('disease.overview')} {...sectionProps} />
      <TextAreaField name={`${path}.care`} label={t('disease.care')} {...sectionProps} />
      <h3 className="border-t pt-4 text-base font-bold">{t('disease.seekCare')}</h3>
      {CARE_LEVELS.map(({ level }) => (
        <LinesField
          key={level}
          name={`${path}.seekCare.${level}`}
          label={t(`disease.levels.${level}`)}
        />
      ))}
    </>
  );
}

function DetailFields() {
  return (
    <>
      <SpecialtyField isRequired />
      <RelatedItemsField kind="articles" />
      <RelatedItemsField kind="videos" />
    </>
  );
}

export function DiseaseEditorPage() {
  return (
    <EditorPage
      kind="encyclopedia"
      schema={diseaseFormSchema}
      toFormValues={toDiseaseValues}
      fetchItem={(id) => callApi(diseaseStaffEndpoints.get, { params: { id } })}
      createItem={(body) => callApi(diseaseStaffEndpoints.create, { body })}
      updateItem={(id, body) => callApi(diseaseStaffEndpoints.update, { params: { id }, body })}
      TextFields={TextFields}
      DetailFields={DetailFields}
      Preview={DiseasePreview}
    />
  );
}
