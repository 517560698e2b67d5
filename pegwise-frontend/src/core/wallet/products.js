export const UNLIMITED_PRODUCT_ID = 'unlimited_canvas';

export const POINT_PACKS = [
    { productId: 'points_9', points: 9 },
    { productId: 'points_90', points: 90 },
];
