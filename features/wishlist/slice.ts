import { createSlice } from '@reduxjs/toolkit';
import type { OwnedCharm } from '@/core/sets/armorSet';

export const wishlistSlice = createSlice({
  name: 'wishlist',
  initialState: [] as OwnedCharm[],
  reducers: {},
  selectors: { selectWishlist: (state) => state },
});

export const { selectWishlist } = wishlistSlice.selectors;
