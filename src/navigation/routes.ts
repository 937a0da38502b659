import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Profile: undefined;

  Home: undefined;
  Orders: undefined;
  Consult: undefined;

  Queue: undefined;
  /** At a desk, `id` is the chat that is open beside the list. */
  Mine: { id?: string } | undefined;

  /** `order` is the booking that is open beside the board. */
  Board: { filter?: string; order?: string } | undefined;
  /** `day` is any day of the week that shows, and on a phone the day itself. */
  Schedule: { day?: string; trade?: string; city?: string } | undefined;
  Catalogue: { kind?: string } | undefined;
  Business:
    | {
        edit?:
          | 'firm'
          | 'warranty'
          | 'week'
          | 'closedDates'
          | 'bankAccount'
          | 'supportPhone'
          | 'deposit'
          | 'export';
      }
    | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  Privacy: undefined;
  /**
   * Order Detail for a customer, Booking Admin for an operator.
   * `filter` is the board's, which "Next booking" keeps to.
   */
  Order: { id: string; filter?: string };
  Chat: { id: string };

  /** A draft made from ready content shows only what is missing, unless `details` is set. */
  BookJob: { details?: true } | undefined;
  /** With `edit` it opens afresh on what she has chosen, where Back would find her last search. */
  AddMaterials: { edit: true } | undefined;
  PremiumServices: { from?: 'BookJob' | 'Review' } | undefined;
  Review: undefined;
  Addresses: undefined;
  DeleteAccount: undefined;
  /**
   * With `fromDraft`, what was typed on Book Job is carried into the consultation.
   * It is filed under `addressId`, or under `city` where she gave only that.
   */
  NewConsultation:
    { topic?: string; fromDraft?: true; addressId?: string; city?: string } | undefined;

  PlanEditor: { consultationId: string };

  Deliveries: undefined;
  /** Whom a phone-in order is for. It goes on through the customer's own form. */
  NewOrder: undefined;
  PriceList: undefined;
  Cities: undefined;
  Staff: undefined;
  Customers: undefined;
  Worker: { id: string };
  /** Left out, this week. */
  DaysWorked: { from?: string; to?: string } | undefined;
};

// Screens may not import from here, so they learn the routes through React Navigation's own type.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library's way to declare routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
