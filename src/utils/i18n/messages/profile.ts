import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {
    role: { customer: 'Customer', consultant: 'Consultant', operator: 'Operator' },
    reassignedPhone: 'This number now belongs to someone else, so this account stays inactive.',
    roleChange: 'A change of role signs this person out, and returns their chats to the queue.',
    editName: 'Edit name',
    push: 'Push notifications',
    pushHint: 'For orders, payments and messages',
    language: 'Language',
    otherLanguage: 'Your notifications are written in Indonesian.',
    useThisLanguage: 'Get them in English',
    account: 'Account',
    phone: {
      title: 'Change number',
      message: 'We send a code to your new number. Everything in your account stays with you.',
      new: 'New number',
      another: 'Use another number',
      done: 'Your number has been changed',
    },
    otherDevices: {
      title: 'Remove other devices',
      message:
        'Every other phone and browser is signed out of your account. You stay signed in here.',
      confirm: 'Remove',
      done: 'Your other devices are signed out',
    },
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Drafts and unsent messages on this device will be removed.',
    notifications: {
      title: 'Notifications',
      unread: 'New',
      emptyTitle: 'Nothing yet',
      emptyMessage: 'News about orders, payments and messages will appear here.',
    },
    deletion: {
      title: 'Delete account',
      erasedTitle: 'What is erased',
      keptTitle: 'What stays',
      blockedTitle: 'You still have active orders',
      erased:
        'Your name, phone number, addresses, job descriptions, chats, notifications and photos.',
      kept: 'The amounts and dates of past orders stay in our books, with nothing that identifies you.',
      blocked:
        'You cannot delete your account while an order is paid or in progress. Come back once these are finished:',
      cancels_one: 'This order will be cancelled:',
      cancels_other: 'These orders will be cancelled:',
      unsettled:
        'These orders have a payment still to be checked or refunded. We keep only the proof and your refund account, and erase both once the money is settled.',
      refundAccount: 'Where should a refund go?',
      delete: 'Delete my account',
      confirmTitle: 'Delete your account for good?',
      confirmMessage: 'This cannot be undone. If you sign in again, you start as a new user.',
    },
    privacy: {
      title: 'Privacy',
      kept: {
        title: 'What we keep',
        body: 'Your name, phone number, addresses, orders, payments and their proofs, problem reports, ratings, chats and photos. If you are owed a refund, we keep the bank, account number and holder that you give for it. When you order by phone, an operator records the same details under your number. Photos are stored without their location data. Your location is read only when you ask for it, to place the map pin.',
      },
      seen: {
        title: 'Who sees it',
        body: 'Our operators see your orders, payments and refund account, and give the crew the address and the job. Only you and your consultant can open a chat. Other customers see nothing of yours.',
      },
      services: {
        title: 'Outside services',
        body: 'Your number goes to the service that delivers your sign-in code. Push notifications pass through Google. The map provider sees which area you look at. There are no adverts or trackers.',
      },
      phone: {
        title: 'On this device',
        body: 'Recent orders and chats are saved here so that they open without a signal. Signing out removes them.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Customers can delete their account from Profile, in the phone app or on the web. Only amounts and dates remain, with nothing that identifies you.',
      },
    },
  },
  id: {
    role: { customer: 'Pelanggan', consultant: 'Konsultan', operator: 'Operator' },
    reassignedPhone:
      'Nomor ini sudah dipakai orang lain, jadi akun ini tidak bisa diaktifkan lagi.',
    roleChange: 'Jika perannya diubah, staf ini harus masuk lagi dan chat-nya kembali ke antrean.',
    editName: 'Ubah nama',
    push: 'Notifikasi push',
    pushHint: 'Untuk pesanan, pembayaran, dan chat',
    language: 'Bahasa',
    otherLanguage: 'Notifikasi Anda masih dalam bahasa Inggris.',
    useThisLanguage: 'Pakai bahasa Indonesia',
    account: 'Akun',
    phone: {
      title: 'Ganti nomor HP',
      message: 'Kami kirim kode ke nomor baru Anda. Semua isi akun Anda tetap tersimpan.',
      new: 'Nomor baru',
      another: 'Pakai nomor lain',
      done: 'Nomor HP Anda sudah diganti',
    },
    otherDevices: {
      title: 'Putuskan perangkat lain',
      message:
        'Akun Anda akan keluar dari semua HP dan browser lain. Di perangkat ini Anda tetap masuk.',
      confirm: 'Putuskan',
      done: 'Akun sudah keluar dari perangkat lain',
    },
    signOut: 'Keluar',
    signOutTitle: 'Keluar dari akun?',
    signOutMessage: 'Draf dan pesan yang belum terkirim di perangkat ini akan dihapus.',
    notifications: {
      title: 'Notifikasi',
      unread: 'Baru',
      emptyTitle: 'Belum ada notifikasi',
      emptyMessage: 'Kabar tentang pesanan, pembayaran, dan chat akan muncul di sini.',
    },
    deletion: {
      title: 'Hapus akun',
      erasedTitle: 'Yang dihapus',
      keptTitle: 'Yang tetap tersimpan',
      blockedTitle: 'Masih ada pesanan berjalan',
      erased: 'Nama, nomor HP, alamat, uraian pekerjaan, chat, notifikasi, dan foto Anda.',
      kept: 'Nominal dan tanggal pesanan lama tetap ada di pembukuan kami, tanpa identitas Anda.',
      blocked:
        'Akun tidak bisa dihapus selama ada pesanan yang sudah dibayar atau sedang dikerjakan. Coba lagi setelah pesanan berikut selesai:',
      cancels_one: 'Pesanan berikut akan dibatalkan:',
      cancels_other: 'Pesanan berikut akan dibatalkan:',
      unsettled:
        'Pembayaran pesanan berikut masih perlu diperiksa atau dikembalikan. Kami hanya menyimpan buktinya dan rekening Anda, lalu menghapus keduanya setelah urusan dana selesai.',
      refundAccount: 'Ke mana dana dikembalikan?',
      delete: 'Hapus akun saya',
      confirmTitle: 'Hapus akun secara permanen?',
      confirmMessage:
        'Tindakan ini tidak bisa dibatalkan. Jika masuk lagi, Anda mulai sebagai pengguna baru.',
    },
    privacy: {
      title: 'Privasi',
      kept: {
        title: 'Yang kami simpan',
        body: 'Nama, nomor HP, alamat, pesanan, pembayaran beserta buktinya, laporan masalah, penilaian, chat, dan foto Anda. Jika ada dana yang harus dikembalikan, kami menyimpan nama bank, nomor rekening, dan nama pemilik rekening yang Anda berikan. Jika Anda memesan lewat telepon, operator mencatat data yang sama atas nomor Anda. Foto disimpan tanpa data lokasi yang disisipkan kamera. Posisi Anda hanya dibaca saat Anda memintanya, untuk menaruh pin di peta.',
      },
      seen: {
        title: 'Siapa yang melihat',
        body: 'Operator kami melihat pesanan, pembayaran, dan rekening pengembalian dana Anda, lalu memberi tahu alamat dan pekerjaannya kepada tukang. Chat hanya bisa dibuka oleh Anda dan konsultan Anda. Pelanggan lain tidak melihat data Anda.',
      },
      services: {
        title: 'Layanan pihak lain',
        body: 'Nomor Anda diteruskan ke layanan pengirim kode masuk. Notifikasi push dikirim melalui Google. Penyedia peta mengetahui area yang Anda lihat. Tidak ada iklan maupun pelacak.',
      },
      phone: {
        title: 'Di perangkat ini',
        body: 'Pesanan dan chat terbaru disimpan di sini agar bisa dibuka tanpa sinyal. Semuanya terhapus saat Anda keluar.',
      },
      deletion: {
        title: 'Menghapus data',
        body: 'Pelanggan bisa menghapus akun dari Profil, di aplikasi HP maupun web. Yang tersisa hanya nominal dan tanggal, tanpa identitas.',
      },
    },
  },
});
