import { defectNoteSchema, dvirRoutes, type Defect } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutationSender } from '../../hooks/useServerQuery';
import { describeDefect } from '../../lib/defects/defects';
import { AppText, Button, NoteSheet, SegmentedControl } from '../common';

export function SignOffButton({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const [state, setState] = useState<'repaired' | 'not_needed' | null>(null);
  return (
    <>
      <Button grows variant="secondary" label={t('dvir.signOff')} onPress={() => setState('repaired')} />
      {state && (
        <NoteSheet
          title={t('dvir.signOff')}
          label={t('dvir.signOffNote')}
          submitLabel={t('dvir.confirmSignOff')}
          noteSchema={defectNoteSchema}
          onSubmit={(note) => sendMutation(dvirRoutes.signOff, { params: { id: defect.id }, body: { state, note } })}
          onClose={() => setState(null)}
        >
          <AppText>{describeDefect(t, defect)}</AppText>
          <SegmentedControl
            options={[
              { value: 'repaired', label: t('dvir.answers.repaired') },
              { value: 'not_needed', label: t('dvir.answers.not_needed') },
            ]}
            value={state}
            onChange={setState}
          />
        </NoteSheet>
      )}
    </>
  );
}
