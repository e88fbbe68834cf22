export const cash = {
  over: 'Your driver was offline and took %{collected}. The ride came to %{total}, so %{difference} comes off your next ride.',
  short:
    'Your driver was offline and took %{collected}. The ride came to %{total}, so %{difference} is added to your next ride.',
  driver:
    'You took %{collected} while offline, and the ride came to %{total}. We settle the %{difference} with the rider. Your payout is the same.',
  paid: 'Paid in cash',
  wallet: 'You have %{amount} of credit. It comes off your next ride.',
  checkout: 'Your %{amount} of credit is used for this ride.',
  notRecorded:
    'The cash could not be recorded, because the ride was not completed. Please report it from the ride’s receipt.',
};
