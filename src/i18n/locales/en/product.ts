export const product = {
  listTitle: 'Products & services',
  add: 'Add product or service',
  newTitle: 'New product or service',
  editTitle: 'Edit product or service',
  uncategorized: 'No category',
  kinds: { service: 'Service', product: 'Product' },
  fields: {
    kind: 'Type',
    name: 'Name',
    price: 'Price (tax included)',
    duration: 'Duration in minutes (optional)',
    category: 'Category (optional)',
  },
  empty: {
    title: 'No products or services yet',
    message: 'Add what you offer, and reservations and sales fill in their own times and prices.',
  },
  picker: {
    search: 'Search products and services',
    create: 'New product or service',
    noResults: 'Nothing matches your search.',
    showMore: 'Show more',
  },
  deleteDialog: {
    title: 'Delete “{{name}}”?',
    message: 'It can no longer be chosen. Reservations and sales that have it keep it.',
  },
} as const;
