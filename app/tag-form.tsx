import type { ReactNode } from 'react';
import { ClientTermsCard } from '@/components/tags/client-terms-card';
import { ColorPicker } from '@/components/tags/color-picker';
import { TagKindField } from '@/components/tags/tag-kind-field';
import { TagTile } from '@/components/tags/tag-tile';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { useTagForm } from '@/hooks/use-tag-form';
import type { TagFormOptions } from '@/hooks/use-tag-form';
import { useTagUsages } from '@/hooks/use-tags';
import { createNewTagValues, createStoredTagValues, findLastUsedRate } from '@/lib/tags/tag-form';

function TagForm(options: TagFormOptions): ReactNode {
  const { initialValues, editedUsage, usages } = options;
  const { values, errors, isSaving, changeValues, submitForm, confirmDeletion } =
    useTagForm(options);

  const header = (
    <StackHeader
      title={editedUsage ? `Edit ${editedUsage.tag.kind}` : `New ${values.kind}`}
      actions={
        editedUsage && (
          <IconButton
            icon="delete-outline"
            label={`Delete ${editedUsage.tag.kind}`}
            onPress={() => confirmDeletion(editedUsage)}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}>
      <Card className="gap-4">
        <TextField
          label="Name"
          autoFocus={!editedUsage}
          autoCapitalize="words"
          returnKeyType="done"
          leading={<TagTile tag={values} size={32} />}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => changeValues({ name })}
        />
        <TagKindField
          kind={values.kind}
          usage={editedUsage}
          onChange={(kind) => changeValues({ kind })}
        />
      </Card>
      {values.kind === 'client' && (
        <ClientTermsCard
          values={values}
          rateError={errors.typedRate}
          hasStoredRate={initialValues.typedRate !== ''}
          suggestedRate={editedUsage ? null : findLastUsedRate(usages)}
          onChange={changeValues}
        />
      )}
      <Card className="pb-3">
        <Field label="Color">
          <ColorPicker colour={values.colour} onChange={(colour) => changeValues({ colour })} />
        </Field>
      </Card>
    </Screen>
  );
}

export function TagFormScreen({ route: { params } }: ScreenProps<'TagForm'>): ReactNode {
  const locale = useLocale();
  const usagesQuery = useTagUsages();
  const usages = usagesQuery.data;

  if (usages && 'kind' in params) {
    const initialValues = createNewTagValues(params.kind, usages.length, locale);
    return <TagForm initialValues={initialValues} usages={usages} />;
  }

  const editedUsage = usages?.find(({ tag }) => 'tagId' in params && tag.id === params.tagId);
  if (usages && editedUsage) {
    const initialValues = createStoredTagValues(editedUsage.tag, locale);
    return <TagForm initialValues={initialValues} editedUsage={editedUsage} usages={usages} />;
  }

  // Also shown between the deletion of the tag and the closing of the screen.
  return (
    <Screen header={<StackHeader title="Tag" />}>
      <QueryFallback query={usagesQuery} />
    </Screen>
  );
}
