export interface AddressTables {
  addresses: {
    id: string;
    userId: string;
    label: string;
    line: string;
    city: string;
    lat: number;
    lng: number;
    directions: string | null;
    createdAt: number;
  };
}
