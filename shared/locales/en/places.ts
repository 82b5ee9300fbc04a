export default {
  texts: {
    help: {
      denied: {
        title: "Location is not allowed",
        text: "Check-in needs your location to confirm that you are at the site. It is read only while the app is open, and nobody is tracked.",
        steps:
          "1. Tap the icon to the left of this page's address.\n2. Under permissions, allow Location.\n3. Come back and try again.",
      },
      approximate: {
        title: "Precise location is needed",
        text: "Your device gives only an approximate position, which cannot show that you are at the site. Turn on precise location.",
        steps:
          "1. In your device's settings, open this browser's location permission.\n2. Turn on Precise location. On a computer, use a phone instead.\n3. Come back and try again.",
      },
      off: {
        title: "Location is switched off",
        text: "Switch on your device's location. It is read only while the app is open.",
        steps:
          "1. In your device's settings, switch on Location.\n2. Let this browser use it.\n3. Come back and try again.",
      },
      timeout: {
        title: "We could not find your position",
        text: "The signal is weak here. Move near a window or outdoors, leave Wi-Fi on, and try again.",
      },
      openSettings: "Open settings",
      stepsTitle: "In your browser",
      retry: "Try again",
    },
    pretend: {
      label: "Demo: pretend I am at…",
      home: "Home",
      near_site: "500 m from the site",
      at_site: "The site",
      real: "My real position",
    },
    map: {
      unavailable: "Street map unavailable. Pins drawn to scale.",
      north: "N",
      several: "{{label}}, and {{more}} more here",
    },
    picker: {
      here: "I am here",
      town: "Choose a town",
      paste: "Paste coordinates",
      zoomIn: "Zoom in",
      zoomOut: "Zoom out",
      near: "{{town}}, {{uf}}",
      chosen: "Chosen point",
      map: "Map of the chosen point",
      tapToMove: "Tap the map to move the pin.",
      imprecise: "Your device is sure only to within {{accuracyM, distance}}. Check the pin.",
      noPosition: "You can also choose a town or paste coordinates.",
      townName: "Town",
      townExample: "São Paulo, Manaus, Recife…",
      district: "{{municipality}}, {{uf}}",
      noTown: "No town by that name",
      noTownText: "Check the spelling, or try a neighbouring town.",
      credit: "Places from the IBGE and GeoNames (CC BY 4.0).",
      coordinates: "Coordinates or map link",
      coordinatesHint: "In a maps app, press and hold the place and copy its numbers, such as -23.5575, -46.6700.",
      usePoint: "Use this point",
    },
  },
  refusals: {
    outside_brazil: "This point is outside Brazil. Choose a town, or check the minus signs of the coordinates.",
    point_swapped: "Latitude and longitude are swapped. Latitude comes first, as in -23.5575, -46.6700.",
    coordinates_unreadable: "Give a latitude and a longitude, such as -23.5575, -46.6700, or a link to a map.",
    coordinates_out_of_range: "Latitude goes up to 90°, longitude up to 180°, and minutes and seconds up to 59.",
    link_without_coordinates:
      "This link holds no coordinates. Open it, then copy the place's numbers or the full address bar.",
    town_not_found: "We found no town in this address. End it with the town and state, as in “Campinas - SP”.",
  },
  notices: {},
};
