import {createPointList, LIMITS, parseCoordinateText} from '@hotar/core';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {getReasonCode} from '@/api/reasonCode';
import {useCoordinateLists} from '@/hooks/useCoordinateLists';
import {useToast} from '@/hooks/useToast';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {useServices} from '@/services';

export type ListImport = ReturnType<typeof useListImport>;

export function useListImport(initialText: string) {
  const {t} = useTranslation();
  const {clipboard, filePicker} = useServices();
  const {lists, addList} = useCoordinateLists();
  const {showErrorToast} = useToast();
  const [text, setText] = useState(initialText);
  const [name, setName] = useState('');
  const [isSwapped, setIsSwapped] = useState(false);
  const [fileErrorCode, setFileErrorCode] = useState<string | null>(null);

  const parsedText = useDeferredValue(text);
  const {pointList, errors} = useMemo(() => {
    const result = parseCoordinateText(parsedText, {isSwapped});
    return {pointList: createPointList(result.points), errors: result.errors};
  }, [parsedText, isSwapped]);
  const defaultName = t('find.list.defaultName', {number: lists.length + 1});

  function replaceText(nextText: string) {
    setText(nextText);
    setIsSwapped(false);
    setFileErrorCode(null);
  }

  /** Appends, because a long table is copied one page at a time. */
  async function pasteText() {
    const pastedText = await clipboard.getText();
    if (pastedText.trim() === '') {
      showErrorToast(t('find.form.nothingToPaste'));
      return;
    }
    setFileErrorCode(null);
    setText(current =>
      current.trim() ? `${current.trimEnd()}\n${pastedText}` : pastedText,
    );
  }

  async function openFile() {
    const file = await filePicker.pickTextFile({
      maxBytes: LIMITS.coordinateFileBytes,
    });
    if (file.status === 'picked') {
      replaceText(file.text);
      setName(
        current =>
          current ||
          file.name.replace(/\.\w+$/, '').slice(0, LIMITS.itemNameLength),
      );
    } else if (file.status !== 'cancelled') {
      setFileErrorCode(
        file.status === 'too_large' ? 'text_too_large' : 'unreadable_file',
      );
    }
  }

  /** Returns the ID of the stored list, or null after showing why it was not stored. */
  function saveList(): string | null {
    const id = createUuid();
    try {
      addList({
        id,
        name: name.trim() || defaultName,
        ...pointList,
        createdAt: new Date().toISOString(),
      });
      return id;
    } catch (error) {
      showErrorToast(translateReasonCode(t, getReasonCode(error)));
      return null;
    }
  }

  return {
    text,
    setText,
    parsedText,
    name,
    setName,
    defaultName,
    isSwapped,
    setIsSwapped,
    fileErrorCode,
    pointList,
    errors,
    clear: () => replaceText(''),
    pasteText,
    openFile,
    saveList,
  };
}
