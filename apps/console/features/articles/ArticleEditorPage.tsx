'use client';

import { CONTENT_LENGTHS, type ArticleInput } from '@salpim/contract/library-inputs';
import { articleStaffEndpoints, type StaffArticle } from '@salpim/contract/library-staff';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CheckboxField, TextAreaField, TextField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import type { LanguageProps, PreviewProps } from '../content/editor-definition';
import { EditorPage } from '../content/EditorPage';
import {
  removeBlankValues,
  toEditorValues,
  type EditorValues,
  type TextOf,
} from '../content/form-values';
import { LinesField } from '../content/LinesField';
import { MarkdownText } from '../content/MarkdownText';
import { SpecialtyField } from '../content/SpecialtyField';

type ArticleValues = Omit<ArticleInput, 'translations'> & EditorValues<TextOf<ArticleInput>>;

const formSchema = z.preprocess(
  (values: ArticleValues) =>
    removeBlankValues({
      ...values,
      guideAliases: values.isMedicationGuide ? values.guideAliases : [],
    }),
  articleStaffEndpoints.update.body,
);

function toFormValues(article: StaffArticle | undefined): ArticleValues {
  return {
    ...toEditorValues(article, { title: '', summary: '', body: '' }),
    specialty: article?.specialty ?? null,
    featured: article?.featured ?? false,
    isMedicationGuide: article?.isMedicationGuide ?? false,
    guideAliases: article?.guideAliases ?? [],
  };
}

function TextFields({ language }: LanguageProps) {
  const { t } = useTranslation('content');
  const { control } = useFormContext<ArticleValues>();
  const path = `translations.${language}` as const;
  return (
    <>
      <TextField
        control={control}
        name={`${path}.title`}
        label={t('title')}
        maxCharacters={CONTENT_LENGTHS.title.max}
      />
      <TextAreaField
        control={control}
        name={`${path}.summary`}
        label={t('article.summary')}
        maxCharacters={CONTENT_LENGTHS.summary.max}
        rows={3}
      />
      <TextAreaField
        control={control}
        name={`${path}.body`}
        label={t('article.body')}
        hint={t('editor.markdownHint')}
        maxCharacters={CONTENT_LENGTHS.body.max}
        rows={18}
      />
    </>
  );
}

function DetailFields() {
  const { t } = useTranslation('content');
  const { control } = useFormContext<ArticleValues>();
  const isMedicationGuide = useWatch({ control, name: 'isMedicationGuide' });
  return (
    <>
      <SpecialtyField />
      <CheckboxField
        control={control}
        name="featured"
        label={t('article.featured')}
        hint={t('article.featuredHint')}
      />
      <CheckboxField
        control={control}
        name="isMedicationGuide"
        label={t('article.guide')}
        hint={t('article.guideHint')}
      />
      {isMedicationGuide && (
        <LinesField
          name="guideAliases"
          label={t('article.aliases')}
          hint={t('article.aliasesHint')}
        />
      )}
    </>
  );
}

function Preview({ values, language }: PreviewProps<ArticleValues>) {
  const { title, summary, body } = values.translations[language];
  return (
    <>
      <h3 className="text-2xl font-extrabold">{title}</h3>
      <p className="text-muted">{summary}</p>
      <MarkdownText>{body}</MarkdownText>
    </>
  );
}

export function ArticleEditorPage() {
  return (
    <EditorPage
      kind="articles"
      schema={formSchema}
      toFormValues={toFormValues}
      fetchItem={(id) => callApi(articleStaffEndpoints.get, { params: { id } })}
      createItem={(body) => callApi(articleStaffEndpoints.create, { body })}
      updateItem={(id, body) => callApi(articleStaffEndpoints.update, { params: { id }, body })}
      TextFields={TextFields}
      DetailFields={DetailFields}
      Preview={Preview}
    />
  );
}
