export type StoreAnswer =
  /** Call `finish` only once the grant is stored. Until then the store delivers the purchase again. */
  | { status: 'owned'; finish(): Promise<void> }
  /** Only `notOwned` is the store's word that the player has no Pro. */
  | { status: 'notOwned' | 'pending' | 'cancelled' | 'unavailable' };

export type StoreStatus = StoreAnswer['status'];

/** The store that sells Pro. No call rejects, and each one settles. */
export type Billing = {
  /** Shown beside the price. */
  caveat?: string;
  /** In the player's currency, or null if the store cannot be reached. */
  getPrice(): Promise<string | null>;
  buyPro(): Promise<StoreAnswer>;
  /** May ask the player to sign in. */
  restore(): Promise<StoreAnswer>;
  /** Reads ownership without asking the player anything. */
  check(): Promise<StoreAnswer>;
  /** Tells of a purchase that completes later. Returns a function that stops listening. */
  onUpdate(listener: (answer: StoreAnswer) => void): () => void;
};
