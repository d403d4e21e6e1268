import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ModerationEditor} from '@/hooks/useModerationEditor';

import {Button} from '../Button';
import {DiscardChangesSheet} from '../modals/DiscardChangesSheet';
import {ReasonNotice} from '../ReasonNotice';
import {ScreenFrame} from '../ScreenFrame';

interface EditorFrameProps {
  title: string;
  editor: ModerationEditor;
  children: ReactNode;
}

export function EditorFrame({title, editor, children}: EditorFrameProps) {
  const {t} = useTranslation();

  return (
    <ScreenFrame
      title={title}
      footer={
        <>
          <ReasonNotice reasonCode={editor.reasonCode} />
          <Button
            label={t('common.save')}
            isLoading={editor.isSaving}
            onPress={editor.saveForm}
          />
        </>
      }>
      {children}
      <DiscardChangesSheet guard={editor.leaveGuard} />
    </ScreenFrame>
  );
}
