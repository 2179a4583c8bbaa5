import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { ProductEditor } from '../components/product/product-editor/ProductEditor';
import { DetailView } from '../components/shell/detail-view/DetailView';
import { useEditedDocument } from '../hooks/useDocument';

export function ProductPage(): ReactElement {
  const { productId = '' } = useParams();
  const productQuery = useEditedDocument('products', productId);
  return (
    <DetailView section="products" query={productQuery}>
      {(product) => <ProductEditor product={product} />}
    </DetailView>
  );
}

export function NewProductPage(): ReactElement {
  return <ProductEditor product={null} />;
}
