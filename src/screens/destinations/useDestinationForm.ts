import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { addressQuerySchema, type DestinationFields } from '../../domain/destinations/destination';
import {
  applyCandidate,
  applySuggestion,
  copyNameToQuery,
  createDestinationDraft,
  destinationDraftSchema,
  getLocationStatus,
  type DestinationDraft,
} from '../../domain/destinations/destinationDraft';
import type { ServiceFailure } from '../../domain/ServiceError';
import { useAddressSearch } from '../../hooks/destinations';
import type { Candidate } from '../../interfaces/AddressSearch';

type DestinationTextField = 'name' | 'query';

/** The Destination Editor's form, with the search and the suggestions that depend on its text. */
export function useDestinationForm(destination: DestinationFields | undefined) {
  const form = useForm<DestinationDraft, unknown, DestinationFields>({
    defaultValues: createDestinationDraft(destination),
    resolver: zodResolver(destinationDraftSchema),
  });
  const draft = useWatch({ control: form.control, compute: values => values });
  const search = useAddressSearch();
  const [typedField, setTypedField] = useState<DestinationTextField | null>(null);
  const needsSuggestions = typedField !== null && getLocationStatus(draft) !== 'current';

  function setDraft(nextDraft: DestinationDraft) {
    form.setValues(nextDraft, { shouldDirty: true });
    form.clearErrors();
    setTypedField(null);
  }

  /** Candidates belong to the query that found them, so an edit discards them, pending or not. */
  function handleTextChange(field: DestinationTextField) {
    setTypedField(field);
    form.clearErrors();
    if (field === 'query') {
      search.reset();
    }
  }

  function selectSuggestion(suggestion: DestinationFields) {
    setDraft(applySuggestion(draft, suggestion, typedField ?? 'name'));
    search.reset();
    Keyboard.dismiss();
  }

  function selectSingleCandidate(result: Candidate[] | ServiceFailure) {
    const [candidate, ...otherCandidates] = Array.isArray(result) ? result : [];
    if (candidate && otherCandidates.length === 0) {
      // The name can have changed during the request.
      setDraft(applyCandidate(form.getValues(), candidate));
    }
  }

  function startSearch() {
    const nextDraft = copyNameToQuery(draft);
    const { error } = addressQuerySchema.safeParse(nextDraft.query);
    if (error) {
      form.setError('query', { message: error.issues[0]?.message }, { shouldFocus: true });
    } else if (!search.isPending) {
      setDraft(nextDraft);
      search.mutate(nextDraft.query, { onSuccess: selectSingleCandidate });
      Keyboard.dismiss();
    }
  }

  return {
    form,
    draft,
    search,
    suggestionText: needsSuggestions ? draft[typedField] : '',
    setDraft,
    handleTextChange,
    selectSuggestion,
    startSearch,
  };
}
