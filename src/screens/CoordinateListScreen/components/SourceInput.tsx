import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {TextField} from '@/components/TextField';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {ListImport} from '../useListImport';

/** A native text field lays out all of its text, which stalls the screen beyond this. */
const MAX_EDITABLE_LENGTH = 20_000;
const FIELD_STYLE = {height: 132};

export function SourceInput({listImport}: {listImport: ListImport}) {
  const {t} = useTranslation();
  const {text, setText, clear, pasteText, openFile, fileErrorCode} = listImport;

  return (
    <View className="gap-3">
      {text === '' && (
        <AppText className="text-gray-70">
          {t('find.list.introduction')}
        </AppText>
      )}
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          icon={ClipboardPaste}
          label={t('find.paste')}
          onPress={pasteText}
          className="grow"
        />
        <Button
          isCompact
          variant="secondary"
          icon={FolderOpen}
          label={t('find.list.openFile')}
          onPress={openFile}
          className="shrink grow"
        />
      </View>
      {fileErrorCode && (
        <Notice tone="error" message={translateReasonCode(t, fileErrorCode)} />
      )}
      {text.length > MAX_EDITABLE_LENGTH ? (
        <Notice
          tone="neutral"
          icon={FileText}
          message={t('find.list.tooLongToEdit')}
          action={{label: t('common.clear'), onPress: clear}}
        />
      ) : (
        <TextField
          multiline
          label={t('find.list.table')}
          placeholder={t('find.list.example')}
          autoCapitalize="none"
          autoCorrect={false}
          style={FIELD_STYLE}
          value={text}
          onChangeText={setText}
        />
      )}
    </View>
  );
}
