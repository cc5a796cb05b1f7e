import type { Product } from '@salpim/contract/leaflets';
import { MEDICATION_NAME_LENGTH } from '@salpim/contract/medications';
import { MEDICATION_KINDS } from '@salpim/domain/medications/medication';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { Column, Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { TextField } from '../../../components/ui/TextField';
import { useProductSuggestions } from '../../leaflets/queries';
import { KIND_APPEARANCE } from '../appearance';
import { GuideLinks } from '../list/GuideLinks';
import { joinParts } from '../use-medication-text';
import type { FormPartProps } from './form-values';

const MAX_SUGGESTION_COUNT = 5;

export function NameField({ control }: FormPartProps) {
  const { t } = useTranslation('medications');
  const {
    field: { ref, value: name, onChange: setName },
    fieldState,
  } = useController({ control, name: 'name' });
  const { field: product } = useController({ control, name: 'product' });
  const [typedText, setTypedText] = useState('');
  const suggestions = useProductSuggestions(typedText).slice(0, MAX_SUGGESTION_COUNT);

  // A changed name may be a different medicine, so typing removes the link to the leaflet.
  const changeName = (text: string) => {
    setName(text);
    product.onChange(null);
    setTypedText(text);
  };
  const selectProduct = (selected: Product) => {
    setName(selected.name);
    product.onChange({ id: selected.id, ingredients: selected.ingredients });
    setTypedText('');
    Keyboard.dismiss();
  };

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={t('form.name')}
        hint={t(product.value ? 'form.linked' : 'form.nameHint')}
        error={fieldState.error?.message}
        length={MEDICATION_NAME_LENGTH}
        autoCorrect={false}
        value={name}
        onChangeText={changeName}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.id}
              {...KIND_APPEARANCE.medicine}
              title={suggestion.name}
              subtitle={joinParts([suggestion.company, suggestion.ingredients.join(', ')])}
              onPress={() => selectProduct(suggestion)}
            />
          ))}
        </RowGroup>
      )}
      <GuideLinks name={name} product={product.value} />
    </Column>
  );
}

export function KindField({ control }: FormPartProps) {
  const { t } = useTranslation('medications');
  const { field } = useController({ control, name: 'kind' });
  return (
    <Field label={t('form.kind')}>
      <Row wrap role="radiogroup" aria-label={t('form.kind')}>
        {MEDICATION_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`kinds.${kind}`)}
            isSelected={field.value === kind}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </Row>
    </Field>
  );
}
