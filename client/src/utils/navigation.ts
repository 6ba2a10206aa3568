import { router, type Href } from 'expo-router';
import { clearNotice } from '../store/noticeStore';

// A rider who moves on by their own tap has finished with the notice.

export function goTo(href: Href) {
  clearNotice();
  router.navigate(href);
}

export function goHome() {
  clearNotice();
  router.dismissTo('/');
}

export function goBack() {
  clearNotice();
  // A page opened by its address has nothing to go back to.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
