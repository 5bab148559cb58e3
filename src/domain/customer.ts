export interface CustomerFields {
  name: string;
  contactPerson: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  externalRef: string | null;
}

export interface Customer extends CustomerFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}
