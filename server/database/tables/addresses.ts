export interface AddressTables {
  addresses: {
    id: string;
    userId: string;
    label: string;
    line: string;
    city: string;
    lat: number;
    lng: number;
    pinPlaced: boolean;
    directions: string | null;
    createdAt: number;
  };
}
