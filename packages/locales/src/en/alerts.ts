export const alerts = {
  channels: { offers: 'Ride requests', updates: 'Rides and messages' },
  service: {
    driver: { title: 'You’re online', body: 'Your position is shared until you go offline.' },
    rider: { title: 'Following your ride', body: 'Location stays on until it ends, for alerts and SOS.' },
  },
  disclosure: {
    title: 'Your location while you’re online',
    body: 'This app sends your location to the service in the background, even when the app is closed or not in use. That is how you get requests nearby, how your rider follows you and how the fare is measured. It stops once you are offline and have no trip.',
    accept: 'Agree and go online',
    decline: 'Not now',
  },
  refused: {
    driver: 'Notifications are off. You can miss requests while this app is not in front.',
    rider: 'Notifications are off. Keep this app open to know when your driver is there.',
    browserHelp: 'Allow notifications for this site in your browser’s address bar.',
  },
  rider: {
    running:
      'You can lock your phone. Location stays on until the ride ends, so that we can alert you. It is sent only with an SOS.',
    failed:
      'Without location, a locked phone gets no news of your ride, only a reminder at the estimated time.',
    browser: 'Keep this page open to hear from your driver.',
  },
  reminder: {
    driverPaused: {
      title: 'Your position is not being sent',
      body: 'Your phone has paused the app. Open it to carry on.',
    },
    riderPaused: {
      title: 'Check on your ride',
      body: 'Your phone has paused the app. Open it to see the latest.',
    },
    searchOver: {
      title: 'Your search should be over by now',
      body: 'Open the app to see whether a driver is coming.',
    },
    driverDue: {
      title: 'Your driver is due about now',
      body: 'This is an estimate. Open the app to see where they are.',
    },
  },
};
