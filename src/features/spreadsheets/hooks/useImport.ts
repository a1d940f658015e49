import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useCreateImportMutation, useStartImportMutation } from '@core/api';
import type { ImportKind, ImportOptions, ImportPreview, ImportState } from '@core/api';
import { uploadFile } from '@core/api/uploadFile';
import { useServices } from '@core/services/ServicesContext';
import { useAppDispatch } from '@core/storeHooks';
import { useErrorMessages } from '@shared/hooks';
import { parseApiError } from '@shared/utils';

/** A preview checks up to 50,000 rows, which can take longer than the default timeout. */
const PREVIEW_TIMEOUT_MS = 120_000;

const { usePreviewImportMutation } = api.enhanceEndpoints({
  endpoints: {
    previewImport: {
      query: ({ id, importOptions }) => ({
        url: `/imports/${id}/preview`,
        method: 'POST',
        body: importOptions,
        timeout: PREVIEW_TIMEOUT_MS,
      }),
    },
  },
});

/** Leads through an import: upload, preview with changing options, start. */
export function useImport(kind: ImportKind) {
  const { t } = useTranslation('spreadsheets');
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { describeError } = useErrorMessages();
  const [createImport] = useCreateImportMutation();
  const [previewImport] = usePreviewImportMutation();
  const [requestStart] = useStartImportMutation();
  const [pastedText, setPastedText] = useState('');
  const [review, setReview] = useState<{
    id: string;
    options: ImportOptions;
    preview: ImportPreview;
  }>();
  const [startedImportId, setStartedImportId] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const runStep = async (step: () => Promise<unknown>) => {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setErrorMessage(undefined);
    await step().catch(error =>
      setErrorMessage(
        parseApiError(error).code === 'payload_too_large' ? t('sizeLimit') : describeError(error),
      ),
    );
    setIsBusy(false);
  };

  const loadPreview = async ({ id }: { id: string }, options: ImportOptions = { kind }) =>
    setReview({
      id,
      options,
      preview: await previewImport({ id, importOptions: options }).unwrap(),
    });

  const chooseFile = () =>
    runStep(async () => {
      const file = await files.pickDocument();
      if (file) {
        await loadPreview(
          await dispatch(uploadFile<ImportState>({ path: '/imports/files', file })),
        );
      }
    });

  const submitText = () =>
    runStep(async () =>
      loadPreview(await createImport({ createImportRequest: { text: pastedText } }).unwrap()),
    );

  const changeOptions = (options: ImportOptions) =>
    review && runStep(() => loadPreview(review, options));

  const startImport = () =>
    review &&
    runStep(async () => {
      await requestStart({ id: review.id, importOptions: review.options }).unwrap();
      setStartedImportId(review.id);
    });

  const restart = () => {
    setReview(undefined);
    setStartedImportId(undefined);
    setErrorMessage(undefined);
  };

  return {
    pastedText,
    setPastedText,
    review,
    startedImportId,
    isBusy,
    errorMessage,
    chooseFile,
    submitText,
    changeOptions,
    startImport,
    restart,
  };
}
