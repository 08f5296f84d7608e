// Members are named by first name, and pictures by their key in SAMPLE_PICTURES.
// A step has one of `picture`, `text` and `toStatus`.

export const HOTEL_CONTENT = {
  defects: [
    {
      title: 'Radiator stays cold',
      description: 'A guest checks in at 15:00.',
      location: 'Room 108',
      priority: 'urgent',
      reporter: 'Lena',
      minutesAgo: 35,
      steps: [{ actor: 'Lena', picture: 'radiator' }],
    },
    {
      title: 'Shower is leaking',
      description: 'Water runs from the mixer when it is off.',
      location: 'Room 214',
      priority: 'high',
      reporter: 'Anna',
      minutesAgo: 140,
      steps: [
        { actor: 'Anna', picture: 'shower' },
        { actor: 'Marta', toStatus: 'assigned', assignee: 'Piotr' },
        { actor: 'Piotr', toStatus: 'in_progress' },
        { actor: 'Piotr', picture: 'tap' },
        { actor: 'Piotr', text: 'Needs a new cartridge. I have one in the workshop.' },
      ],
    },
    {
      title: 'Corridor light flickers',
      location: 'Second floor',
      priority: 'normal',
      reporter: 'Emre',
      minutesAgo: 1500,
      steps: [
        { actor: 'Emre', picture: 'lamp' },
        { actor: 'Marta', toStatus: 'assigned', assignee: 'Anna' },
      ],
    },
    {
      title: 'Loose chair leg',
      description: 'Table 6, by the window.',
      location: 'Restaurant',
      priority: 'low',
      reporter: 'Anna',
      minutesAgo: 4400,
      steps: [
        { actor: 'Anna', picture: 'chair' },
        { actor: 'Marta', toStatus: 'assigned', assignee: 'Jonas' },
        { actor: 'Jonas', toStatus: 'in_progress' },
        { actor: 'Jonas', text: 'Glued and clamped overnight.' },
        { actor: 'Jonas', toStatus: 'resolved' },
      ],
    },
    {
      title: 'Sauna door squeaks',
      location: 'Spa',
      priority: 'low',
      reporter: 'Piotr',
      minutesAgo: 8700,
      steps: [
        { actor: 'Marta', text: 'The service company oiled it today.' },
        { actor: 'Marta', toStatus: 'closed' },
      ],
    },
  ],
  posts: [
    {
      author: 'Marta',
      minutesAgo: 12,
      text: 'Coach group arrives at 15:00. Rooms 201 to 218 first, please.',
    },
    {
      author: 'Jonas',
      minutesAgo: 75,
      text: 'The new breakfast layout, from tomorrow.',
      picture: 'breakfast',
    },
    { author: 'Lena', minutesAgo: 900, text: 'Car keys found in the lobby are in the safe.' },
    { author: 'Anna', minutesAgo: 3000, text: 'Fresh linen is on the second floor now, next to the lift.' },
  ],
};

export const FACILITY_CONTENT = {
  defects: [
    {
      title: 'Cieknie kran w kuchni',
      location: 'Biurowiec A',
      priority: 'normal',
      reporter: 'Zofia',
      minutesAgo: 50,
      steps: [{ actor: 'Zofia', picture: 'tap' }],
    },
    {
      title: 'Brama nie domyka się',
      location: 'Garaż',
      priority: 'urgent',
      reporter: 'Zofia',
      minutesAgo: 320,
      steps: [{ actor: 'Piotr', toStatus: 'assigned', assignee: 'Łukasz' }],
    },
    {
      title: 'Spada ciśnienie w kotle',
      description: 'Rano 0,8 bara.',
      location: 'Kotłownia',
      priority: 'high',
      reporter: 'Łukasz',
      minutesAgo: 1700,
      steps: [
        { actor: 'Agnieszka', toStatus: 'assigned', assignee: 'Piotr' },
        { actor: 'Piotr', toStatus: 'in_progress' },
      ],
    },
    {
      title: 'Przepalona żarówka',
      location: 'Recepcja',
      priority: 'low',
      reporter: 'Agnieszka',
      minutesAgo: 3100,
      steps: [
        { actor: 'Piotr', toStatus: 'assigned', assignee: 'Zofia' },
        { actor: 'Zofia', toStatus: 'in_progress' },
        { actor: 'Zofia', toStatus: 'resolved' },
      ],
    },
    {
      title: 'Plama oleju przy wjeździe',
      location: 'Garaż',
      priority: 'normal',
      reporter: 'Łukasz',
      minutesAgo: 7300,
      steps: [{ actor: 'Piotr', toStatus: 'closed' }],
    },
  ],
  posts: [
    { author: 'Agnieszka', minutesAgo: 95, text: 'Jutro o 10:00 próbna ewakuacja biurowca A.' },
    { author: 'Piotr', minutesAgo: 1600, text: 'Nowe klucze do kotłowni są do odbioru w recepcji.' },
  ],
};
