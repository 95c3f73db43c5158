import { differenceBy, partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { announce } from '@/store/noticeStore';
import { localDate } from '@/utils/localDate';
import { yearOf } from '@domain/calendar';
import {
  reviewTags,
  TAG_KINDS,
  tagKey,
  TAGS_PER_SONG,
  tagsOfKind,
  tidyTag,
  type Tag,
  type TagKind,
} from '@domain/tags';

export const reviewTagsToday = (tags: readonly Tag[]) => reviewTags(tags, yearOf(localDate()));

interface TagEdits {
  added?: Tag[];
  typed: Partial<Record<TagKind, string>>;
  /** A year is wrong until its last digit, so the field being typed in shows no problem. */
  typingIn?: TagKind;
}

/** Edits are held apart from their form, so that they can outlast the sheet that it is in. */
export const useTagEdits = () => useState(() => createStore<TagEdits>(() => ({ typed: {} })))[0];
export type HeldTagEdits = ReturnType<typeof useTagEdits>;

/** Tags as they are being edited. What stands in a field counts, whether or not it has been added yet. */
export function useTagForm(saved: readonly Tag[], edits: HeldTagEdits) {
  const { t } = useTranslation();
  // What the member has not touched follows `saved`, which may be refreshed after the form opens.
  const [inFields, inLists] = partition(saved, ({ kind }) => TAGS_PER_SONG[kind] === 1);
  const { added = inLists, typed, typingIn } = useStore(edits);

  const textOf = (kind: TagKind) => typed[kind] ?? tagsOfKind(inFields, kind)[0]?.value ?? '';
  const typedTags = TAG_KINDS.map((kind) => tidyTag({ kind, value: textOf(kind) }));
  const { tags, problems } = reviewTagsToday([...added, ...typedTags.filter(({ value }) => value)]);
  const isValid = problems.length === 0;

  function type(kind: TagKind, text: string) {
    edits.setState({ typed: { ...typed, [kind]: text }, typingIn: kind });
  }
  /** Shows every problem, and tells whether there is none. */
  function check() {
    edits.setState({ typingIn: undefined });
    // The field at fault may be scrolled out of sight.
    if (!isValid) announce({ kind: 'failed', message: t('failureInvalid') });
    return isValid;
  }
  /** A tag that breaks a limit stays in its field, under the reason. */
  function add(tag: Tag) {
    const next = reviewTagsToday([...added, tag]);
    const fits = next.problems.length === 0;
    if (fits) edits.setState({ added: next.tags });
    edits.setState({ typed: { ...typed, [tag.kind]: fits ? '' : tag.value }, typingIn: undefined });
  }
  const remove = (tag: Tag) => edits.setState({ added: differenceBy(added, [tag], tagKey) });
  const problemOf = (kind: TagKind) => problems.find((problem) => problem.kind === kind && kind !== typingIn);

  return { tags, isValid, added, textOf, problemOf, type, add, remove, check };
}

export type TagForm = ReturnType<typeof useTagForm>;
