import type { IconName } from '@/components/Icon';
import { FREE_QUOTA_LIMIT, PREMIUM_QUOTA_LIMIT } from '@/domain/identification/quota';

interface TextDocument {
  title: string;
  sections: { icon: IconName; heading: string; text: string }[];
}

const terms: TextDocument = {
  title: 'Terms',
  sections: [
    {
      icon: 'fish',
      heading: 'Identifications can be wrong',
      text: 'A match is a suggestion. Don’t rely on it to decide whether a fish is safe to handle or eat, or legal to keep. Check your local rules.',
    },
    {
      icon: 'boat',
      heading: 'Not for navigation',
      text: 'Tides, weather, bite scores and the map are predictions for planning a session. Use official charts and warnings on the water.',
    },
    {
      icon: 'scan',
      heading: 'Your allowance',
      text: `The free plan has ${FREE_QUOTA_LIMIT} identifications a month. Premium has ${PREMIUM_QUOTA_LIMIT} in each period: a week or a year. Unused ones don’t carry over, and a photo without a match doesn’t count.`,
    },
    {
      icon: 'card',
      heading: 'Paying and cancelling',
      text: 'Your phone’s app store takes the payment. A plan renews until you cancel it there, and Premium lasts to the end of the period you paid for. Each account gets one free trial.',
    },
    {
      icon: 'book',
      heading: 'Your log is yours',
      text: 'Your catches, photos and waypoints stay in your log when Premium ends.',
    },
  ],
};

const privacy: TextDocument = {
  title: 'Privacy',
  sections: [
    {
      icon: 'phone-portrait',
      heading: 'As a guest',
      text: 'Your catches, photos and waypoints are stored on this phone. To fetch weather and tides, Creel sends the position and time of a spot or catch to its server.',
    },
    {
      icon: 'cloud',
      heading: 'With an account',
      text: 'Creel’s server stores your e-mail address or Apple sign-in ID, units, plan and allowance, and your catches with their photos, positions and weather, and your waypoints. No other angler can see them. When you sign out, this phone keeps its copy, hidden, for your next sign-in.',
    },
    {
      icon: 'camera',
      heading: 'Photos you identify',
      text: 'They go to Creel’s server without their metadata and are erased after 30 days. Your rough position, to about 10 km, goes with them to favour local species. The server doesn’t store it. Your last 50 photos and their results stay on this phone until you remove them or delete your account.',
    },
    {
      icon: 'map',
      heading: 'The detailed map',
      text: 'Your phone asks Creel’s server for the part of the map that you view or save. Those requests don’t name your account and aren’t logged by place.',
    },
    {
      icon: 'share-social',
      heading: 'Cards you share',
      text: 'A card shows no position unless you have Premium and choose to show one for that catch.',
    },
    {
      icon: 'trash',
      heading: 'Deleting your account',
      text: 'Delete account, in Profile, signs you out everywhere, clears this phone, ends Creel’s Sign in with Apple access and erases your data from the server within 30 days. For up to 30 days the server keeps the number of identifications you used, under a one-way code made from your address, Apple sign-in ID or plan, so that a new account doesn’t refill the allowance. Your other phones, if they are signed in, ask whether to keep or erase their copy of your log. A phone on which you signed out earlier can’t be told: its copy stays hidden there until Creel is uninstalled.',
    },
  ],
};

const credits: TextDocument = {
  title: 'Data credits',
  sections: [
    {
      icon: 'partly-sunny',
      heading: 'Weather',
      text: 'NOAA’s Global Forecast System. Public domain.',
    },
    {
      icon: 'water',
      heading: 'Tides',
      text: 'Stations from the Neaps tide database: NOAA (public domain); TICON-4 by Hart-Davis, Dettmering and Seitz, 2025 (doi:10.17882/109129) and Kartverket, both CC BY 4.0, modified.',
    },
    {
      icon: 'map',
      heading: 'Map',
      text: 'The detailed map is © OpenStreetMap contributors (ODbL), from the Protomaps basemap. Shorelines, lakes, rivers and borders from GSHHG by Wessel and Smith (LGPL 3.0 or later), modified.',
    },
    {
      icon: 'location',
      heading: 'Places and time zones',
      text: 'Place names from GeoNames (CC BY 4.0), modified. Time zone rules from IANA (public domain); their boundaries from timezone-boundary-builder, © OpenStreetMap contributors (ODbL).',
    },
    {
      icon: 'fish',
      heading: 'Species',
      text: 'Descriptions, sizes, regions and warnings were written by a language model. The library was checked against FishBase (2021, CC BY-NC), with names from FAO’s ASFIS list and Fishial’s species list. Families and scientific names are standard taxonomy.',
    },
    {
      icon: 'scan',
      heading: 'Identification',
      text: 'Built on Google’s EfficientNetV2 (Apache 2.0), and trained on photos from public collections.',
    },
    {
      icon: 'text',
      heading: 'Type and icons',
      text: 'Poppins by Indian Type Foundry (SIL Open Font License). Ionicons by Ionic (MIT).',
    },
  ],
};

export const DOCUMENTS = { terms, privacy, credits };
