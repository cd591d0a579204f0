import type { IconKey } from '@/domain/icons';

export interface IconText {
  label: string;
  /** What a screen reader says before the answer. It must not contain the label. */
  description: string;
  starterPhrases: readonly [string, string, string];
}

export const enIcons: Record<IconKey, IconText> = {
  medicine: {
    label: 'Medicine',
    description: 'a red and yellow capsule',
    starterPhrases: ['Pick up my prescription', 'Refill the pill box', 'Ask the pharmacist'],
  },
  call: {
    label: 'Call',
    description: 'a telephone handset',
    starterPhrases: ['Call back', 'Call family', 'Book an appointment'],
  },
  groceries: {
    label: 'Groceries',
    description: 'a shopping cart',
    starterPhrases: ['Buy milk and eggs', 'Buy fruit', 'Buy things for dinner'],
  },
  drive: {
    label: 'Drive',
    description: 'a red car',
    starterPhrases: ['Pick someone up', 'Fill the tank', 'Move the car'],
  },
  doctor: {
    label: 'Doctor',
    description: 'a stethoscope',
    starterPhrases: ['Book a check-up', 'Go to my appointment', 'Get my test results'],
  },
  message: {
    label: 'Message',
    description: 'a mobile phone with an arrow',
    starterPhrases: ['Reply to a message', 'Text family', 'Send a photo'],
  },
  email: {
    label: 'Email',
    description: 'an envelope with an at sign',
    starterPhrases: ['Reply to an email', 'Send a document', 'Check my inbox'],
  },
  meet: {
    label: 'Meet',
    description: 'a handshake',
    starterPhrases: ['Meet a friend', 'Fix a date to meet', 'Prepare for the meeting'],
  },
  meal: {
    label: 'Meal',
    description: 'an egg in a frying pan',
    starterPhrases: ['Make dinner', 'Take food out of the freezer', 'Book a table'],
  },
  laundry: {
    label: 'Laundry',
    description: 'a green T-shirt',
    starterPhrases: ['Start the wash', 'Hang up the washing', 'Collect the dry cleaning'],
  },
  clean: {
    label: 'Clean',
    description: 'a broom',
    starterPhrases: ['Vacuum the floor', 'Do the dishes', 'Clean the bathroom'],
  },
  trash: {
    label: 'Trash',
    description: 'a wire basket',
    starterPhrases: ['Take out the trash', 'Put out the recycling', 'Empty the food waste'],
  },
  bank: {
    label: 'Bank',
    description: 'a payment card',
    starterPhrases: ['Pay a bill', 'Send money', 'Get cash'],
  },
  parcel: {
    label: 'Parcel',
    description: 'a cardboard box',
    starterPhrases: ['Collect a parcel', 'Send a parcel', 'Return an order'],
  },
  papers: {
    label: 'Papers',
    description: 'a page and a pencil',
    starterPhrases: ['Fill in a form', 'Sign the papers', 'Hand in the papers'],
  },
  gift: {
    label: 'Gift',
    description: 'a box with a ribbon',
    starterPhrases: ['Buy a birthday gift', 'Write a card', 'Order flowers'],
  },
  exercise: {
    label: 'Exercise',
    description: 'a running shoe',
    starterPhrases: ['Go for a walk', 'Do my stretches', 'Go to the gym'],
  },
  plants: {
    label: 'Plants',
    description: 'green leaves in a pot',
    starterPhrases: ['Water the plants', 'Move the pots', 'Buy soil'],
  },
  family: {
    label: 'Family',
    description: 'a house with a garden',
    starterPhrases: ['Visit family', 'Pick up the children', 'Plan a family meal'],
  },
  other: {
    label: 'Other',
    description: 'a light bulb',
    starterPhrases: ['Look something up', 'Write down an idea', 'Run an errand'],
  },
};
