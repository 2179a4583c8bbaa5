import {
  createProductFormValues,
  describeProductChanges,
  productFormSchema,
  type AuditDetails,
  type ChallengeProduct,
  type ProductDefinition,
  type ProductFormValues,
} from '@phasecrest/domain';
import { useState } from 'react';

import { useCallable } from './useCallable';
import { useForm, type Form } from './useForm';

interface ProductDraftOptions {
  /** Runs when the operator submits a valid form. */
  onReview: () => void;
  onSaved: () => void;
}

interface ProductDraft {
  form: Form<ProductFormValues>;
  /** Undefined while the form is invalid. */
  definition: ProductDefinition | undefined;
  changes: AuditDetails;
  /** Someone else has changed the stored product since the draft started. */
  isOutdated: boolean;
  resetDraft: () => void;
  /** Applies this operator's own deactivation, and keeps the other fields as typed. */
  markDeactivated: () => void;
  saveDraft: () => Promise<unknown>;
}

/** `storedProduct` is null for a new product. */
export function useProductDraft(
  storedProduct: ChallengeProduct | null,
  { onReview, onSaved }: ProductDraftOptions,
): ProductDraft {
  const [id] = useState(() => storedProduct?.id ?? crypto.randomUUID());
  const [baseProduct, setBaseProduct] = useState(storedProduct);
  const saveProduct = useCallable('saveProduct', onSaved);
  const form = useForm({
    schema: productFormSchema,
    initialValues: createProductFormValues(baseProduct),
    onSubmit: onReview,
  });
  const definition = productFormSchema.safeParse(form.values).data;

  function startFrom(product: ChallengeProduct | null): void {
    setBaseProduct(product);
    form.resetForm({ values: createProductFormValues(product) });
  }

  return {
    form,
    definition,
    changes: definition ? describeProductChanges(baseProduct, definition) : {},
    isOutdated:
      storedProduct !== null &&
      Object.keys(describeProductChanges(baseProduct, storedProduct)).length > 0,
    resetDraft: () => startFrom(storedProduct),
    markDeactivated: () => {
      startFrom(baseProduct && { ...baseProduct, active: false });
      void form.setValues({ ...form.values, active: false });
    },
    saveDraft: () =>
      saveProduct({
        product: { ...productFormSchema.parse(form.values), id },
        expectedProduct: baseProduct,
      }),
  };
}
