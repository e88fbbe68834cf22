export const fairPlay = {
  noShow: {
    question: 'Your driver waited at the pickup and could not find you. Do you still want this ride?',
    alert: 'Do you still want your ride?',
    keep: 'Yes, I still want it',
    unanswered: 'Another driver waited here and the rider didn’t come. They have not answered since.',
    still_wanted:
      'Another driver waited here and the rider didn’t come. They have since confirmed that they want the ride.',
    wait: 'Wait another %{time} at the pickup',
  },
  fee: {
    review: 'This fee is under review. If the operator refunds or waives it, you will see it here.',
    shareLater: 'Your share reaches your earnings once the rider has paid the fee.',
    noShare: 'You get no share of the cancel fee, as we could not see you on the way or at the pickup.',
    why: {
      cancelled_offline_in_time: 'You tapped Cancel while it was still free.',
      driver_late: 'Your driver was late.',
      driver_mismatch: 'You said that the driver or vehicle did not match.',
      driver_no_progress: 'Your driver was not getting closer.',
      driver_silent: 'We had lost contact with your driver.',
      driver_arrived_far: 'Your driver marked their arrival far from the pickup.',
      service_down: 'Our service was down while cancelling was free.',
    },
  },
  fare: {
    heldRider:
      'The meter showed %{amount} more, far above the new estimate. You pay that only if the operator approves it.',
    heldDriver:
      'Another %{amount} waits for the operator’s approval, as it is far above the new estimate. Don’t collect it.',
    heldLine: 'Waiting for approval',
    correctedLine: 'Adjusted by the operator',
    overEstimate: 'Anything over 1.2 times the new estimate needs the operator’s approval.',
  },
  unpaid: {
    action: 'Rider didn’t pay',
    title: 'Report this ride as unpaid?',
    body: 'The rider will owe %{amount}, and the operator will look into it. Your payout is added to your balance.',
    confirm: 'Report as unpaid',
    driver: 'You reported this ride as unpaid. Your payout is in your balance, and you owe nothing for it.',
    rider:
      'Your driver reported that this ride was not paid, so %{amount} went to your balance. If you did pay, report an issue below.',
  },
  balance: {
    paused: 'You owe %{amount} for unpaid rides. You can book again once it is settled.',
    addCard: 'Add a card to pay it here, or contact the operator.',
    pay: 'Pay now',
    payTitle: 'Pay %{amount} now?',
    payBody: 'It is charged to your default card, %{card}.',
    paid: 'Balance paid',
    open: 'Settle balance',
  },
  debt: {
    near: 'You owe the operator %{amount}. At %{limit}, cash requests stop until you settle up.',
    reached:
      'You owe the operator %{amount}, and your limit is %{limit}. You get no cash requests until you settle up.',
  },
  deletion: {
    owes: 'You still owe %{amount}, and deleting your account does not cancel that. Until it is settled we keep a scrambled form of your email, phone and licence number, to recognise a new account.',
    owed: 'The operator owes you %{amount}. Settle up first: afterwards they can’t reach you.',
  },
};
