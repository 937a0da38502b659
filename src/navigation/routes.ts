import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Profile: undefined;

  Home: undefined;
  Orders: undefined;
  Consult: undefined;

  Queue: undefined;
  /** At a desk, `id` is the chat that is open beside the list. */
  Mine: { id?: string } | undefined;

  Board: undefined;
  Catalogue: undefined;
  Business: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  Privacy: undefined;
  /** Order Detail for a customer, Booking Admin for an operator. */
  Order: { id: string };
  Chat: { id: string };

  BookJob: undefined;
  AddMaterials: undefined;
  PremiumServices: undefined;
  Review: undefined;
  Addresses: undefined;
  DeleteAccount: undefined;
  /** With `fromDraft`, what was typed on Book Job is carried into the consultation. */
  NewConsultation: { fromDraft?: true } | undefined;

  PlanEditor: { consultationId: string };
};

// Screens may not import from here, so they learn the routes through React Navigation's own type.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library's way to declare routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
